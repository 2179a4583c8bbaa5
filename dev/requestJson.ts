/** Sends a request to an emulator or a fake, and throws unless it succeeds. */
export async function requestJson<Result = unknown>(
  method: 'GET' | 'POST' | 'PUT' | 'DELETE',
  url: string,
  body?: unknown,
): Promise<Result> {
  const response = await fetch(url, {
    method,
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify(body),
  });
  if (!response.ok)
    throw new Error(`${method} ${url} returned HTTP ${response.status}: ${await response.text()}`);
  return (await response.json()) as Result;
}
