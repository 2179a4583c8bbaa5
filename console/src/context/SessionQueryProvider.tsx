import { SECOND_MS } from '@phasecrest/domain';
import { MutationCache, QueryCache, QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { useState, type ReactElement, type ReactNode } from 'react';

const REFETCH_INTERVAL_MS = 30 * SECOND_MS;

interface SessionQueryProviderProps {
  onError: (error: unknown) => void;
  children: ReactNode;
}

/** The cache lives as long as this component, so the next operator to sign in starts without it. */
export function SessionQueryProvider({
  onError,
  children,
}: SessionQueryProviderProps): ReactElement {
  const [queryClient] = useState(
    () =>
      new QueryClient({
        queryCache: new QueryCache({ onError }),
        mutationCache: new MutationCache({ onError }),
        defaultOptions: {
          queries: {
            networkMode: 'always',
            retry: false,
            refetchOnReconnect: true,
            refetchInterval: REFETCH_INTERVAL_MS,
          },
          // The default mode queues an offline change and sends it unattended on reconnection.
          mutations: { networkMode: 'always' },
        },
      }),
  );
  return <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>;
}
