import { waitUntil } from '../waitUntil';

/** Resolves once a GET of `url` succeeds. */
export async function waitForServer(url: string, timeoutMs: number): Promise<void> {
  const signal = AbortSignal.timeout(timeoutMs);
  const isResponding = (): Promise<boolean> =>
    fetch(url, { signal }).then(
      (response) => response.ok,
      () => false,
    );
  await waitUntil(`${url} responds`, isResponding, timeoutMs);
}
