import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useRouteError } from 'react-router-dom';

import { CenteredPanel } from '../components/shell/centered-panel/CenteredPanel';
import { Button } from '../components/ui/button/Button';
import { Notice } from '../components/ui/notice/Notice';

export function CrashPage({ error }: { error: unknown }): ReactElement {
  const { t } = useTranslation();
  return (
    <CenteredPanel title={t('crash.title')} description={t('crash.description')}>
      <Notice tone="loss" message={error instanceof Error ? error.message : String(error)} />
      <Button label={t('crash.reload')} onClick={() => location.reload()} />
    </CenteredPanel>
  );
}

export function RouteCrashPage(): ReactElement {
  return <CrashPage error={useRouteError()} />;
}
