import type { Phase } from '@phasecrest/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '../../ui/badge/Badge';

export function PhaseBadge({ phase }: { phase: Phase }): ReactElement {
  const { t } = useTranslation();
  return <Badge label={t(`phase.${phase}`)} tone={phase === 'funded' ? 'profit' : 'accent'} />;
}
