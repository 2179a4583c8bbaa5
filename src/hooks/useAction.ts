import { onlineManager } from '@tanstack/react-query';
import { useCallback, useRef, useState } from 'react';

import { useErrorMessage } from './useErrorMessage';
import { useIsOnline } from './useIsOnline';
import { useServices } from './useServices';
import {
  createOfflineError,
  toRequestError,
  type RequestError,
} from '../services/requests/RequestError';
import { playHaptic } from '../styles/haptics';

export interface ActionOptions<Input, Result> {
  onSuccess?: (result: Result, input: Input) => void;
  onError?: (error: RequestError) => void;
  isAllowedOffline?: boolean;
}

export interface Action<Input = void> {
  /** Ignores a call while another is pending. A failure sets `error` instead of rejecting. */
  execute: (input: Input) => Promise<void>;
  isPending: boolean;
  error: RequestError | null;
  errorMessage: string | null;
  clearError: () => void;
}

/** Tracks something that the user starts, such as a save or a purchase. */
export function useAction<Input = void, Result = void>(
  performAction: (input: Input) => Promise<Result>,
  { onSuccess, onError, isAllowedOffline = false }: ActionOptions<Input, Result> = {},
): Action<Input> {
  const { crashReporter } = useServices();
  const getErrorMessage = useErrorMessage();
  const isOnline = useIsOnline();
  const [isPending, setIsPending] = useState(false);
  const [error, setError] = useState<RequestError | null>(null);
  // A second tap can arrive before `isPending` has disabled the button.
  const isRunning = useRef(false);

  if (isOnline && error?.code === 'offline') setError(null);

  function handleFailure(requestError: RequestError): void {
    setError(requestError);
    playHaptic('error');
    if (requestError.code === 'unknown') crashReporter.reportError(requestError);
    onError?.(requestError);
  }

  async function executeAction(input: Input): Promise<void> {
    if (isRunning.current) return;
    isRunning.current = true;
    setIsPending(true);
    setError(null);
    try {
      if (!isAllowedOffline && !onlineManager.isOnline()) throw createOfflineError();
      const result = await performAction(input);
      onSuccess?.(result, input);
    } catch (thrownError) {
      handleFailure(toRequestError(thrownError));
    } finally {
      isRunning.current = false;
      setIsPending(false);
    }
  }

  const clearError = useCallback(() => setError(null), []);
  const errorMessage = error === null ? null : getErrorMessage(error);
  return { execute: executeAction, isPending, error, errorMessage, clearError };
}
