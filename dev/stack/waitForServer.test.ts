import { SECOND_MS } from '@phasecrest/domain';
import { Router } from 'express';
import { expect, onTestFinished, test, vi } from 'vitest';

import { waitForServer } from './waitForServer';
import { startHttpServer } from '../fakes/httpServer';

test('polls until the server responds with a success status', async () => {
  const getStatus = vi.fn(() => 200).mockReturnValueOnce(503);
  const server = await startHttpServer([
    Router().get('/', (_request, response) => response.sendStatus(getStatus())),
  ]);
  onTestFinished(() => server.close());

  await waitForServer(server.url, 10 * SECOND_MS);

  expect(getStatus).toHaveBeenCalledTimes(2);
});

test('names the URL of a server that never responds', async () => {
  const server = await startHttpServer([Router().get('/', () => undefined)]);
  onTestFinished(() => server.close());

  await expect(waitForServer(server.url, 100)).rejects.toThrow(`${server.url} responds`);
});
