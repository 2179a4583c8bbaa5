import { approvePayout, markPayoutPaid, rejectPayout } from './decisions';
import { requestPayout } from './requestPayout';

export const payoutCallables = { requestPayout, approvePayout, rejectPayout, markPayoutPaid };
