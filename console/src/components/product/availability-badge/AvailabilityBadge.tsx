import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '../../ui/badge/Badge';

export function AvailabilityBadge({ isActive }: { isActive: boolean }): ReactElement {
  const { t } = useTranslation('products');
  return isActive ? (
    <Badge tone="profit" label={t('availability.active')} />
  ) : (
    <Badge tone="neutral" label={t('availability.inactive')} />
  );
}
