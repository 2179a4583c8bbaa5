import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';

import express, { type ErrorRequestHandler, type Router } from 'express';

import { getErrorMessage } from '../../functions/src/errorMessage';
import { LOOPBACK_HOST } from '../addresses';

export interface RunningServer {
  url: string;
  close(): Promise<void>;
}

const sendError: ErrorRequestHandler = (error, _request, response, next) => {
  if (response.headersSent) next(error);
  else response.status(400).json({ error: getErrorMessage(error) });
};

/** Port 0 selects a free port. */
export async function startHttpServer(
  routers: Router[],
  port = 0,
  host = LOOPBACK_HOST,
): Promise<RunningServer> {
  // Without a keep-alive timeout, a client on a busy machine cannot reuse a socket as it closes.
  const server = createServer({ keepAliveTimeout: 0 }, express().use(routers).use(sendError));
  await once(server.listen(port, host), 'listening');
  return {
    url: `http://${LOOPBACK_HOST}:${(server.address() as AddressInfo).port}`,
    async close() {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
}
