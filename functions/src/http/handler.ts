import type { HttpsFunction } from 'firebase-functions/https';

import type { Services } from '../services';

export type HttpHandler = (
  services: Services,
  request: Parameters<HttpsFunction>[0],
  response: Parameters<HttpsFunction>[1],
) => Promise<void> | void;
