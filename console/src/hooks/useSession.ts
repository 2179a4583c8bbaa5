import { useCallback, useEffect, useState } from 'react';

import { useServices } from './useServices';
import {
  getAccessFailure,
  signOut,
  subscribeToSession,
  type AccessFailure,
} from '../services/session';

type SessionState = { status: 'loading' | 'signed_out' } | { status: 'signed_in'; email: string };

interface Session {
  state: SessionState;
  /** Why the console signed the user out. Null if they signed out themselves. */
  accessFailure: AccessFailure | null;
  /** Ends the session if the server refused a request for lack of access. */
  handleRequestError: (error: unknown) => void;
}

export function useSession(): Session {
  const services = useServices();
  const [state, setState] = useState<SessionState>({ status: 'loading' });
  const [accessFailure, setAccessFailure] = useState<AccessFailure | null>(null);

  const endSession = useCallback(
    (failure: AccessFailure) => {
      // The rules also refuse the requests that were in flight during a sign-out.
      if (services.auth.currentUser === null) return;
      setAccessFailure(failure);
      void signOut(services);
    },
    [services],
  );

  useEffect(
    () =>
      subscribeToSession(services, {
        onSignedIn: (email) => {
          setAccessFailure(null);
          setState({ status: 'signed_in', email });
        },
        onSignedOut: () => setState({ status: 'signed_out' }),
        onAccessFailure: endSession,
      }),
    [services, endSession],
  );

  function handleRequestError(error: unknown): void {
    const failure = getAccessFailure(error);
    if (failure !== null) endSession(failure);
  }

  return { state, accessFailure, handleRequestError };
}
