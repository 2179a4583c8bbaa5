import { json, Router } from 'express';

import { FAKE_API_KEY } from './credentials';
import type { FaultQueue } from './FaultQueue';

/** Serves each operation at `POST /v1/<name>`, behind the API key check and the injected faults. */
export function createGatewayRouter(
  operations: Record<string, (body: never) => unknown>,
  faults: FaultQueue,
): Router {
  const router = Router();
  router.use('/v1', (request, response, next) => {
    if (request.get('Authorization') === `Bearer ${FAKE_API_KEY}`) next();
    else response.status(401).json({ error: 'The Authorization header has no valid API key' });
  });

  for (const [name, runOperation] of Object.entries(operations)) {
    router.post(`/v1/${name}`, json({ limit: '5mb' }), async (request, response) => {
      const body = request.body as never;
      switch (faults.consumeFault(name, body)) {
        case 'http_500':
          response.status(500).json({ error: 'Injected fault' });
          break;
        case 'malformed_json':
          response.type('json').send('{"truncated":');
          break;
        case 'timeout':
          break;
        case 'drop_response':
          await runOperation(body);
          response.destroy();
          break;
        case null:
          response.json(await runOperation(body));
      }
    });
  }
  return router;
}
