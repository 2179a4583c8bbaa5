import { setLossAlert } from './setLossAlert';

export const riskCallables = { setLossAlert };
