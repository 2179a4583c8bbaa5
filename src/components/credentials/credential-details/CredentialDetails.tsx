import type { TradingAccount } from '@phasecrest/domain';
import Hourglass from 'lucide-react-native/icons/hourglass';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { usePasswordAccess } from '../../../hooks/credentials/usePasswordAccess';
import { AccountBadgeRow } from '../../account/account-badge-row/AccountBadgeRow';
import { useAccountTitle } from '../../account/account-title/useAccountTitle';
import { ActionError } from '../../connection/action-error/ActionError';
import { AppText } from '../../ui/app-text/AppText';
import { EmptyState } from '../../ui/empty-state/EmptyState';
import { Notice } from '../../ui/notice/Notice';
import { SettingsSection } from '../../ui/settings/SettingsSection';
import { CopyableRow } from '../credential-row/CopyableRow';
import { CredentialRow } from '../credential-row/CredentialRow';
import { PasswordRow } from '../credential-row/PasswordRow';
import { LoginSteps } from '../login-steps/LoginSteps';

export function CredentialDetails({ account }: { account: TradingAccount }): ReactElement {
  const { t } = useTranslation('credentials');
  const getAccountTitle = useAccountTitle();
  const access = usePasswordAccess(account.id);
  const { login, server, platform, status } = account;

  if (status === 'pending' || login === null || server === null) {
    return status === 'suspended' ? (
      <Notice tone="warning" message={t('tradingDisabled.suspended')} />
    ) : (
      <EmptyState icon={Hourglass} title={t('pending.title')} message={t('pending.message')} />
    );
  }

  return (
    <>
      <AccountBadgeRow account={account}>
        <AppText color="muted">{getAccountTitle(account.rules)}</AppText>
      </AccountBadgeRow>
      {status !== 'active' && (
        <Notice title={t('tradingDisabled.title')} message={t(`tradingDisabled.${status}`)} />
      )}
      {access.authenticationFailure !== null && (
        <Notice
          tone="warning"
          title={t(`authenticationFailure.${access.authenticationFailure}.title`)}
          message={t(`authenticationFailure.${access.authenticationFailure}.message`)}
        />
      )}
      <ActionError action={access} />
      <SettingsSection>
        <CopyableRow field="login" value={login} />
        <PasswordRow field="password" access={access} />
        <PasswordRow field="investorPassword" access={access} />
        <CopyableRow field="server" value={server} />
        <CredentialRow label={t('platform.label')} value={t(`platform.${platform}`)} />
      </SettingsSection>
      <AppText variant="caption" color="muted">
        {t('protection', { minutes: access.clipboardTimeoutMinutes })}
      </AppText>
      {status === 'active' && <LoginSteps server={server} />}
    </>
  );
}
