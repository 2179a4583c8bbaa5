import { randomUUID } from 'node:crypto';

import type { EpochMs } from '@phasecrest/domain';
import { raw, Router } from 'express';

import { assertIndexCoverage } from './indexCoverage';
import { createTestHelpers, type CallAs, type TestHelpers } from './testHelpers';
import { getServerUrl } from '../../dev/addresses';
import { startHttpServer } from '../../dev/fakes/httpServer';
import { startFakes, type RunningFakes } from '../../dev/fakes/startFakes';
import { createDevServices } from '../../dev/functions/createDevServices';
import { requestJson } from '../../dev/requestJson';
import { SettableClock } from '../../dev/SettableClock';
import { executeCallable } from '../../functions/src/callables/executeCallable';
import { httpHandlers } from '../../functions/src/http/httpHandlers';
import type { Services } from '../../functions/src/services';

/** Noon on the fake MT5 server's clock, on a Wednesday in the middle of a month. */
const DEFAULT_START_TIME = Date.parse('2026-04-15T12:00:00+02:00');

interface TestContextOptions {
  startTime?: EpochMs;
  /** Shorten it to test the `timeout` fault. */
  gatewayTimeoutMs?: number;
}

export interface TestContext extends TestHelpers {
  projectId: string;
  /** Fixed until a test calls `setTime` or `advanceTime`. The fakes use it too. */
  clock: SettableClock;
  fakes: RunningFakes;
  /** The base URL of the HTTP functions, such as `paymentWebhook`. */
  functionsUrl: string;
  callAs: CallAs;
  close(): Promise<void>;
}

/** Serves the HTTP functions with `rawBody` set, as the Functions runtime does. */
function createHttpFunctionRouter(getServices: () => Services): Router {
  const router = Router();
  for (const [name, handleRequest] of Object.entries(httpHandlers)) {
    router.use(`/${name}`, raw({ type: () => true }), (request, response) =>
      handleRequest(getServices(), Object.assign(request, { rawBody: request.body }), response),
    );
  }
  return router;
}

async function deleteProjectData(projectId: string): Promise<void> {
  const path = `emulator/v1/projects/${projectId}`;
  await Promise.all([
    requestJson('DELETE', `${getServerUrl('firestore')}/${path}/databases/(default)/documents`),
    requestJson('DELETE', `${getServerUrl('auth')}/${path}/accounts`),
  ]);
}

/**
 * Runs the server's code in this process, on an empty project with its own fakes and clock.
 * No trigger or schedule fires, so a test calls `drainOutbox` and `runSync` itself.
 */
export async function createTestContext(options: TestContextOptions = {}): Promise<TestContext> {
  const projectId = `demo-test-${randomUUID().slice(0, 8)}`;
  const clock = new SettableClock(options.startTime ?? DEFAULT_START_TIME);
  const functionServer = await startHttpServer([
    createHttpFunctionRouter((): Services => services),
  ]);
  const functionsUrl = functionServer.url;
  const fakes = await startFakes({ clock, functionsUrl });
  const services = createDevServices({
    projectId,
    clock,
    functionsUrl,
    fakeUrls: fakes.urls,
    gatewayTimeoutMs: options.gatewayTimeoutMs,
  });

  return {
    ...createTestHelpers(services, fakes.urls),
    projectId,
    clock,
    fakes,
    functionsUrl,
    callAs: (user, name, request) => executeCallable(services, name, request, user?.claims),
    async close() {
      await Promise.all([fakes.close(), functionServer.close(), services.close()]);
      await assertIndexCoverage(projectId).finally(() => deleteProjectData(projectId));
    },
  };
}
