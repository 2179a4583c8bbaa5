import { setTimeout } from 'node:timers/promises';

import { MINUTE_MS, SECOND_MS, SIGN_IN_CODE_VALIDITY_MINUTES } from '@phasecrest/domain';
import * as logger from 'firebase-functions/logger';

import { sendSignInLink } from './sendSignInLink';
import type { CallableHandler } from '../callables/handler';
import { enforceRateLimit } from '../callables/rateLimit';
import { getErrorMessage } from '../errorMessage';

const MAX_LINKS_PER_WINDOW = 5;
/** Every link outlasts its window, so a third party who exhausts the limit cannot block sign-in. */
const RATE_LIMIT_WINDOW_MS = SIGN_IN_CODE_VALIDITY_MINUTES * MINUTE_MS;
/** Long enough for an SMTP delivery, since the runtime throttles work that outlasts the response. */
const RESPONSE_DELAY_MS = 4 * SECOND_MS;

/** Neither the response nor its timing depends on whether `email` is registered or the mail was sent. */
export const requestSignInLink: CallableHandler<'requestSignInLink'> = async (
  services,
  { email },
) => {
  await enforceRateLimit(services, {
    action: 'requestSignInLink',
    subject: email,
    maxCalls: MAX_LINKS_PER_WINDOW,
    windowMs: RATE_LIMIT_WINDOW_MS,
  });

  sendSignInLink(services, email).catch((error: unknown) => {
    // An SMTP rejection can quote the recipient.
    logger.error(`sendSignInLink failed: ${getErrorMessage(error).replaceAll(email, '[email]')}`);
  });
  await setTimeout(RESPONSE_DELAY_MS);
  return null;
};
