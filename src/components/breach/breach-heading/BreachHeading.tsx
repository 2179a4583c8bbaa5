import { parseUtcOffsetMinutes, type Breach, type ChallengeRules } from '@phasecrest/domain';
import ShieldX from 'lucide-react-native/icons/shield-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { formatDateTime, formatServerTime } from '../../../formatting/dates';
import { spacing } from '../../../styles/tokens';
import { AccountStatusBadge } from '../../account/account-status-badge/AccountStatusBadge';
import { useAccountTitle } from '../../account/account-title/useAccountTitle';
import { AppText } from '../../ui/app-text/AppText';
import { Badge } from '../../ui/badge/Badge';
import { Notice } from '../../ui/notice/Notice';

interface BreachHeadingProps {
  breach: Breach;
  rules: ChallengeRules;
}

export function BreachHeading({ breach, rules }: BreachHeadingProps): ReactElement {
  const { t } = useTranslation(['breach', 'account']);
  const getAccountTitle = useAccountTitle();
  const utcOffsetMinutes = parseUtcOffsetMinutes(breach.serverTime);

  return (
    <>
      <View style={styles.accountRow}>
        <AppText color="muted" style={styles.accountName}>
          {t('account', {
            title: getAccountTitle(rules),
            phase: t(`account:phase.${breach.phase}`),
          })}
        </AppText>
        {breach.decision?.outcome === 'reinstated' ? (
          <Badge label={t('reinstated')} tone="profit" />
        ) : (
          <AccountStatusBadge status="failed" />
        )}
      </View>
      <Notice
        tone="loss"
        icon={ShieldX}
        title={t(`account:breachTitle.${breach.rule}`)}
        message={t('time', {
          serverTime: formatServerTime(breach.breachedAt, utcOffsetMinutes),
          localTime: formatDateTime(breach.breachedAt),
        })}
      />
    </>
  );
}

const styles = StyleSheet.create({
  accountRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  accountName: { flex: 1 },
});
