import { SECOND_MS, type EpochMs } from '@phasecrest/domain';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { formatElapsedTime } from '../../../../../src/formatting/durations';

export function ElapsedTime({ since }: { since: EpochMs }): ReactElement {
  const { t } = useTranslation();
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), SECOND_MS);
    return () => clearInterval(timer);
  }, []);
  return <>{t('timeAgo', { duration: formatElapsedTime(now - since) })}</>;
}
