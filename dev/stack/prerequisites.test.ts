import { Router } from 'express';
import { expect, onTestFinished, test, vi } from 'vitest';

import { findMissingPrograms, findOccupiedPorts } from './prerequisites';
import { startHttpServer } from '../fakes/httpServer';

test('names each program that is not on PATH', async () => {
  vi.stubEnv('PATH', '/nonexistent');
  onTestFinished(() => void vi.unstubAllEnvs());

  expect(await findMissingPrograms()).toEqual([
    expect.stringContaining('"java"'),
    expect.stringContaining('"firebase"'),
  ]);
});

test('names an occupied port and the server that needs it', async () => {
  const server = await startHttpServer([Router()]);
  onTestFinished(() => server.close());
  const port = Number(new URL(server.url).port);

  expect(await findOccupiedPorts({ mt5: port })).toEqual([
    expect.stringContaining(`Port ${port} (mt5) is in use`),
  ]);
});
