import type { ReactElement } from 'react';

import type { Action } from '../../../hooks/useAction';
import { Notice } from '../../ui/notice/Notice';

/** Shows why an action failed, and nothing otherwise. */
export function ActionError({
  action,
}: {
  action: Pick<Action, 'errorMessage'>;
}): ReactElement | null {
  return action.errorMessage === null ? null : <Notice tone="loss" message={action.errorMessage} />;
}
