import { describeSchemaError, SECOND_MS } from '@phasecrest/domain';
import type { z } from 'zod';

import { getErrorMessage } from '../errorMessage';

/** Below the 10 s sync tick and the app's 15 s timeout for a callable. */
const DEFAULT_TIMEOUT_MS = 8 * SECOND_MS;

export interface GatewayConnection {
  baseUrl: string;
  apiKey: string;
  timeoutMs?: number;
}

/**
 * Posts `body` to `{baseUrl}/v1/{operation}` and returns the validated response.
 * An error never quotes the response body, which could repeat a password from the request.
 */
export async function postToGateway<Result>(
  { baseUrl, apiKey, timeoutMs = DEFAULT_TIMEOUT_MS }: GatewayConnection,
  operation: string,
  body: object,
  responseSchema: z.ZodType<Result>,
): Promise<Result> {
  const url = `${baseUrl.replace(/\/$/, '')}/v1/${operation}`;
  try {
    const response = await fetch(url, {
      method: 'POST',
      headers: { Authorization: `Bearer ${apiKey}`, 'Content-Type': 'application/json' },
      body: JSON.stringify(body),
      redirect: 'error',
      signal: AbortSignal.timeout(timeoutMs),
    });
    const responseText = await response.text();
    if (response.status !== 200) throw new Error(`HTTP ${response.status}`);
    const result = responseSchema.safeParse(JSON.parse(responseText));
    if (!result.success) throw new Error(describeSchemaError(result.error));
    return result.data;
  } catch (error) {
    const reason = error instanceof SyntaxError ? 'malformed JSON' : getErrorMessage(error);
    throw new Error(`POST ${url} failed: ${reason}`, { cause: error });
  }
}
