import { resumeAccount } from './resumeAccount';
import { suspendAccount } from './suspendAccount';
import { getCredentials } from '../credentials/getCredentials';

export const accountCallables = { getCredentials, resumeAccount, suspendAccount };
