import { z } from 'zod';

import { emailFormSchema } from './forms';
import type { ContractMap } from '../contracts/contract';

export const authContracts = {
  requestSignInLink: {
    access: 'public',
    request: emailFormSchema,
    response: z.custom<null>(),
    errorCodes: [],
  },
  redeemSignInCode: {
    access: 'public',
    request: z.object({ code: z.string().max(100) }),
    response: z.custom<{ customToken: string }>(),
    errorCodes: ['sign_in_link_invalid'],
  },
} as const satisfies ContractMap;
