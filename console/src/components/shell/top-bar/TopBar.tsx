import { LogOut } from 'lucide-react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { NavLink } from 'react-router-dom';

import styles from './TopBar.module.css';
import { formatCount } from '../../../../../src/formatting/numbers';
import { useQueueTotals } from '../../../hooks/overviewQueries';
import { PATHS, type Section } from '../../../navigation/paths';
import { Button } from '../../ui/button/Button';
import { Brand } from '../brand/Brand';

const SECTIONS = Object.keys(PATHS) as Section[];

interface TopBarProps {
  operatorEmail: string;
  onSignOut: () => void;
}

export function TopBar({ operatorEmail, onSignOut }: TopBarProps): ReactElement {
  const { t } = useTranslation();
  const totals = useQueueTotals().data;
  const waitingCounts: Partial<Record<Section, number>> = {
    payouts: totals && totals.requestedPayouts.count + totals.approvedPayouts.count,
    tickets: totals?.openTicketCount,
  };

  return (
    <header className={styles.topBar}>
      <div className={styles.content}>
        <Brand />
        <nav className={styles.navigation} aria-label={t('navigation')}>
          {SECTIONS.map((section) => {
            const waitingCount = waitingCounts[section] ?? 0;
            return (
              <NavLink key={section} to={PATHS[section]} className={styles.link}>
                {t(`sections.${section}`)}
                {waitingCount > 0 && (
                  <span className={styles.count}>{formatCount(waitingCount)}</span>
                )}
              </NavLink>
            );
          })}
        </nav>
        <div className={styles.session}>
          <span className={styles.email} title={operatorEmail}>
            {operatorEmail}
          </span>
          <Button
            variant="text"
            size="compact"
            icon={LogOut}
            label={t('signOut')}
            onClick={onSignOut}
          />
        </div>
      </div>
    </header>
  );
}
