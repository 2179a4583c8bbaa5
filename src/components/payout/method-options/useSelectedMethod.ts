import type { PayoutMethod } from '@phasecrest/domain';
import { useState } from 'react';

interface MethodSelection {
  selectedMethod: PayoutMethod | undefined;
  selectMethod: (methodId: string) => void;
}

/**
 * `methods` is newest first. The newest is selected at the start and whenever one is added.
 * Deleting the selected method selects none, so that no other destination replaces it unnoticed.
 */
export function useSelectedMethod(methods: PayoutMethod[]): MethodSelection {
  const [newestMethod] = methods;
  const [selectedMethodId, selectMethod] = useState(newestMethod?.id);
  const [latestCreatedAt, setLatestCreatedAt] = useState(newestMethod?.createdAt ?? 0);

  if (newestMethod !== undefined && newestMethod.createdAt > latestCreatedAt) {
    setLatestCreatedAt(newestMethod.createdAt);
    selectMethod(newestMethod.id);
  }

  return { selectedMethod: methods.find(({ id }) => id === selectedMethodId), selectMethod };
}
