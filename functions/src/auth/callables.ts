import { redeemSignInCode } from './redeemSignInCode';
import { requestSignInLink } from './requestSignInLink';

export const authCallables = { redeemSignInCode, requestSignInLink };
