import type { RequestError } from '../services/requests/RequestError';

/** Server data as a screen sees it. */
export type Resource<Data> = { retry: () => void } & (
  | { status: 'loading'; data?: undefined; error?: undefined }
  | { status: 'error'; data?: undefined; error: RequestError }
  | { status: 'ready'; data: Data; error?: undefined }
);

/** Data that is already on the screen takes precedence over `error`. */
export function createResource<Data>(
  data: Data | undefined,
  error: RequestError | null,
  retry: () => void,
): Resource<Data> {
  if (data !== undefined) return { status: 'ready', data, retry };
  return error === null ? { status: 'loading', retry } : { status: 'error', error, retry };
}

/** Is ready once both resources are, and fails if either does. */
export function combineResources<First, Second>(
  first: Resource<First>,
  second: Resource<Second>,
): Resource<[First, Second]> {
  const isReady = first.status === 'ready' && second.status === 'ready';
  return createResource<[First, Second]>(
    isReady ? [first.data, second.data] : undefined,
    first.error ?? second.error ?? null,
    () => {
      first.retry();
      second.retry();
    },
  );
}
