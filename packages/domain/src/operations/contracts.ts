import { z } from 'zod';

import { documentFormSchema } from './documentForm';
import { exchangeRateSchema } from './exchangeRateForm';
import type { OutboxEntry } from './outboxEntry';
import { productSchema } from '../catalog/productSchema';
import { idSchema, type ContractMap } from '../contracts/contract';
import { DOCUMENT_KEYS } from '../documents/document';

export const MT5_LOGIN_PATTERN = /^\d{1,20}$/;

export const operationContracts = {
  saveProduct: {
    access: 'operator',
    request: z.object({
      /** The client generates a new product's id, so a retry creates no second product. */
      product: productSchema,
      /** The product that the edit started from, or null for a new one. */
      expectedProduct: productSchema.nullable(),
    }),
    response: z.custom<null>(),
    errorCodes: ['product_changed', 'product_duplicate'],
  },
  deactivateProduct: {
    access: 'operator',
    request: z.object({ productId: idSchema }),
    response: z.custom<null>(),
    errorCodes: [],
  },
  publishDocument: {
    access: 'operator',
    request: documentFormSchema.extend({
      key: z.enum(DOCUMENT_KEYS),
      /** The version that the edit started from; 0 for a document that was never published. */
      expectedVersion: z.int().nonnegative(),
    }),
    response: z.custom<{ version: number }>(),
    errorCodes: ['document_changed'],
  },
  saveExchangeRate: {
    access: 'operator',
    request: exchangeRateSchema.extend({
      /** Required if `isLargeRateChange` holds against the stored rate. */
      isChangeConfirmed: z.boolean().optional(),
    }),
    response: z.custom<null>(),
    errorCodes: ['rate_change_unconfirmed'],
  },
  deleteExchangeRate: {
    access: 'operator',
    request: z.object({ currency: idSchema }),
    response: z.custom<null>(),
    errorCodes: [],
  },
  retryCommand: {
    access: 'operator',
    request: z.object({ entryId: idSchema }),
    response: z.custom<Pick<OutboxEntry, 'status'>>(),
    errorCodes: [],
  },
  findAccountByLogin: {
    access: 'operator',
    request: z.object({ login: z.string().regex(MT5_LOGIN_PATTERN) }),
    response: z.custom<{ accountId: string | null }>(),
    errorCodes: [],
  },
} as const satisfies ContractMap;
