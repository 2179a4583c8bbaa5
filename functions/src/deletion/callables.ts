import { requestDeletion } from './requestDeletion';

export const deletionCallables = { requestDeletion };
