import type { TradingAccount } from '@phasecrest/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Resource } from '../../../hooks/resource';
import { spacing } from '../../../styles/tokens';
import { ResourceView } from '../../connection/resource-view/ResourceView';
import { AppText } from '../../ui/app-text/AppText';
import { SettingsRow } from '../../ui/settings/SettingsRow';
import { SettingsSection } from '../../ui/settings/SettingsSection';
import { SkeletonCards } from '../../ui/skeleton/SkeletonCards';
import { FundedAccounts } from '../funded-accounts/FundedAccounts';
import { METHOD_ICONS } from '../methodIcons';

const SKELETON_HEIGHTS = [184];

/** The part of the Payouts tab above the history's rows. */
export function PayoutsOverview({
  accounts,
}: {
  accounts: Resource<TradingAccount[]>;
}): ReactElement {
  const { t } = useTranslation('payout');
  const navigation = useNavigation();

  return (
    <View style={styles.overview}>
      <ResourceView resource={accounts} skeleton={<SkeletonCards heights={SKELETON_HEIGHTS} />}>
        {(loadedAccounts) => <FundedAccounts accounts={loadedAccounts} />}
      </ResourceView>
      <SettingsSection>
        <SettingsRow
          icon={METHOD_ICONS.bank}
          title={t('methods.title')}
          description={t('methods.description')}
          onPress={() => navigation.navigate('PayoutMethods')}
        />
      </SettingsSection>
      <AppText variant="overline" color="muted" role="heading" style={styles.historyTitle}>
        {t('history.title')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  overview: { gap: spacing.sm },
  historyTitle: { marginTop: spacing.xs },
});
