import { approvePayout, markPayoutPaid, rejectPayout } from './decisions';
import { requestPayout } from './requestPayout';
import { takeOverPayout } from './takeOverPayout';

export const payoutCallables = {
  requestPayout,
  approvePayout,
  takeOverPayout,
  rejectPayout,
  markPayoutPaid,
};
