import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Outlet, ScrollRestoration, useNavigate } from 'react-router-dom';

import styles from './SessionGate.module.css';
import { SessionQueryProvider } from '../../../context/SessionQueryProvider';
import { useSession } from '../../../hooks/useSession';
import { SIGN_OUT_PATH } from '../../../navigation/paths';
import { Skeleton } from '../../ui/skeleton/Skeleton';
import { CenteredPanel } from '../centered-panel/CenteredPanel';
import { SignInPanel } from '../sign-in-panel/SignInPanel';
import { TopBar } from '../top-bar/TopBar';

/** Shows the route only to an operator. Sign-in keeps the URL, so it leads to the intended page. */
export function SessionGate(): ReactElement {
  const { t } = useTranslation();
  const navigate = useNavigate();
  const { state, accessFailure, handleRequestError } = useSession();

  switch (state.status) {
    case 'loading':
      return (
        <div className={styles.loading}>
          <CenteredPanel title={t('connecting.title')} description={t('connecting.description')}>
            <Skeleton height={8} />
          </CenteredPanel>
        </div>
      );
    case 'signed_out':
      return <SignInPanel sessionErrorCode={accessFailure} />;
    case 'signed_in':
      return (
        <SessionQueryProvider onError={handleRequestError}>
          <TopBar operatorEmail={state.email} onSignOut={() => void navigate(SIGN_OUT_PATH)} />
          <main className={styles.content}>
            <Outlet />
          </main>
          <ScrollRestoration />
        </SessionQueryProvider>
      );
  }
}
