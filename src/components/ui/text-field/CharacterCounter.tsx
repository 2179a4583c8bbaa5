import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { formatCount } from '../../../formatting/numbers';
import { AppText } from '../app-text/AppText';

interface CharacterCounterProps {
  count: number;
  maxCount: number;
}

export function CharacterCounter({ count, maxCount }: CharacterCounterProps): ReactElement {
  const { t } = useTranslation('ui');
  return (
    <AppText variant="caption" color={count > maxCount ? 'loss' : 'muted'}>
      {t('field.characterCount', { used: formatCount(count), limit: formatCount(maxCount) })}
    </AppText>
  );
}
