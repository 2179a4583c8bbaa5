import { json, Router } from 'express';

/** Serves each function of `controls` at `POST /control/<name>`. The body is its argument list. */
export function createControlRouter(controls: object): Router {
  const router = Router();
  for (const [name, runControl] of Object.entries(controls)) {
    router.post(`/control/${name}`, json({ limit: '50mb' }), async (request, response) => {
      response.json({ result: await runControl(...request.body) });
    });
  }
  return router;
}
