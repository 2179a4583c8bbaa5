import { setTimeout } from 'node:timers/promises';

import { SECOND_MS } from '@phasecrest/domain';

const POLL_INTERVAL_MS = 50;

/** Polls until `getValue` returns a truthy value, and returns it. */
export async function waitUntil<Value>(
  description: string,
  getValue: () => Promise<Value | false | null | undefined>,
  timeoutMs = 30 * SECOND_MS,
): Promise<Value> {
  const deadline = Date.now() + timeoutMs;
  for (;;) {
    const value = await getValue();
    if (value) return value;
    if (Date.now() > deadline)
      throw new Error(`Timed out after ${timeoutMs} ms waiting until ${description}`);
    await setTimeout(POLL_INTERVAL_MS);
  }
}
