import { executeRefund } from './refunds';

export const orderCommands = { refund_order: executeRefund };
