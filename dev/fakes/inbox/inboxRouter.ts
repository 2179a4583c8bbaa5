import { Router } from 'express';

import type { InboxControls } from './inboxControls';

/** Read-only lists, for a developer's browser and for the dev app's push service. */
export function createInboxRouter(controls: InboxControls): Router {
  const router = Router();
  router.get('/mails', (request, response) => {
    response.json(controls.listMails(request.query.to?.toString()));
  });
  router.get('/pushes', (request, response) => {
    response.set('Access-Control-Allow-Origin', '*');
    response.json(controls.listPushes(request.query.token?.toString()));
  });
  return router;
}
