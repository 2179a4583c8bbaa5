import type { ReactElement } from 'react';

import { AppText } from '../app-text/AppText';

export function FieldError({ message }: { message?: string | null }): ReactElement | null {
  if (!message) return null;
  return (
    <AppText variant="caption" color="loss" role="alert" aria-live="polite">
      {message}
    </AppText>
  );
}
