import { z } from 'zod';

import type { ContractMap } from '../contracts/contract';

/** A random id that only the device knows. It stays the same when the device's token rotates. */
const registrationSchema = z.object({ registrationId: z.uuid() });

export const notificationContracts = {
  registerPushToken: {
    access: 'verified',
    request: registrationSchema.extend({
      platform: z.enum(['ios', 'android']),
      // The APNs request has the token in its path.
      token: z.string().regex(/^[\w:-]{1,4096}$/),
    }),
    response: z.custom<null>(),
    errorCodes: ['deletion_requested'],
    maxCallsPerMinute: 20,
  },
  /** Public, because a device that signed out offline has no ID token when it reconnects. */
  unregisterPushToken: {
    access: 'public',
    request: registrationSchema,
    response: z.custom<null>(),
    errorCodes: [],
  },
} as const satisfies ContractMap;
