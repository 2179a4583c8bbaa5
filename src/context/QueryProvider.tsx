import { QueryClient, QueryClientProvider, type QueryClientConfig } from '@tanstack/react-query';
import { useEffect, useState, type PropsWithChildren, type ReactElement } from 'react';

const CLIENT_CONFIG: QueryClientConfig = {
  defaultOptions: {
    queries: {
      // An automatic retry would extend the 15 s timeout; the screens offer a retry button instead.
      retry: false,
      // A screen that was open earlier in the session still has its data offline.
      gcTime: Infinity,
    },
  },
};

/** Owns a query cache that lasts as long as this component. Mount one per session. */
export function QueryProvider({ children }: PropsWithChildren): ReactElement {
  const [client] = useState(() => new QueryClient(CLIENT_CONFIG));
  useEffect(() => () => client.clear(), [client]);

  return <QueryClientProvider client={client}>{children}</QueryClientProvider>;
}
