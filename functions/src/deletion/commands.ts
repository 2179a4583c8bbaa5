import { disableUser } from './disableUser';

export const deletionCommands = { disable_user: disableUser };
