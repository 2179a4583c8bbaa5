import { createIntent } from './createIntent';
import { getOrderStatus } from './getOrderStatus';
import { refundOrder } from './refundOrder';

export const orderCallables = { createIntent, getOrderStatus, refundOrder };
