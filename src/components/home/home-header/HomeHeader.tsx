import type { TradingAccount } from '@phasecrest/domain';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useSelectedAccount } from '../../../hooks/useSelectedAccount';
import { iconSizes, spacing } from '../../../styles/tokens';
import { NotificationBell } from '../../notifications/notification-bell/NotificationBell';
import { AppText } from '../../ui/app-text/AppText';
import { IconButton } from '../../ui/icon-button/IconButton';
import { LogoMark } from '../../ui/logo-mark/LogoMark';
import { AccountSwitcher } from '../account-switcher/AccountSwitcher';
import { useOpenCheckout } from '../useOpenCheckout';

export function HomeHeader({ accounts = [] }: { accounts?: TradingAccount[] }): ReactElement {
  const { t } = useTranslation('home');
  const { account, selectAccount } = useSelectedAccount();
  const openCheckout = useOpenCheckout();

  return (
    <View style={styles.header}>
      {account !== null && accounts.length > 0 ? (
        <>
          <View style={styles.title}>
            <AccountSwitcher
              accounts={accounts}
              selectedAccount={account}
              onSelect={selectAccount}
            />
          </View>
          <IconButton icon={Plus} label={t('buyChallenge')} onPress={openCheckout} />
        </>
      ) : (
        <View style={styles.title}>
          <LogoMark size={iconSizes.xl} />
          <AppText variant="heading" role="heading">
            {t('appName')}
          </AppText>
        </View>
      )}
      <NotificationBell />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: spacing.xs,
    paddingLeft: spacing.md,
  },
  title: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
