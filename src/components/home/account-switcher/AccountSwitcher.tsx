import type { TradingAccount } from '@phasecrest/domain';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';

import { AccountOption } from './AccountOption';
import {
  colors,
  iconSizes,
  MIN_TOUCH_SIZE,
  PRESSED_OPACITY,
  spacing,
} from '../../../styles/tokens';
import { useAccountTitle } from '../../account/account-title/useAccountTitle';
import { useLoginLabel } from '../../account/account-title/useLoginLabel';
import { AppText } from '../../ui/app-text/AppText';
import { BottomSheet } from '../../ui/bottom-sheet/BottomSheet';

interface AccountSwitcherProps {
  accounts: TradingAccount[];
  selectedAccount: TradingAccount;
  onSelect: (accountId: string) => void;
}

export function AccountSwitcher({
  accounts,
  selectedAccount,
  onSelect,
}: AccountSwitcherProps): ReactElement {
  const { t } = useTranslation('home');
  const getAccountTitle = useAccountTitle();
  const getLoginLabel = useLoginLabel();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const title = getAccountTitle(selectedAccount.rules);
  const sortedAccounts = [
    ...accounts.filter(({ status }) => status !== 'failed'),
    ...accounts.filter(({ status }) => status === 'failed'),
  ];

  function handleSelect(accountId: string): void {
    setIsSheetVisible(false);
    onSelect(accountId);
  }

  return (
    <>
      <Pressable
        role="button"
        aria-label={t('switcher.label', { title })}
        onPress={() => setIsSheetVisible(true)}
        style={({ pressed }) => [styles.button, pressed && styles.pressed]}
      >
        <View style={styles.titleRow}>
          <AppText variant="heading" numberOfLines={1} adjustsFontSizeToFit style={styles.title}>
            {title}
          </AppText>
          <ChevronDown size={iconSizes.md} color={colors.textMuted} />
        </View>
        <AppText variant="caption" color="muted" numberOfLines={1}>
          {getLoginLabel(selectedAccount)}
        </AppText>
      </Pressable>
      <BottomSheet
        isVisible={isSheetVisible}
        title={t('switcher.title')}
        onClose={() => setIsSheetVisible(false)}
      >
        <View role="radiogroup" aria-label={t('switcher.title')} style={styles.options}>
          {sortedAccounts.map((account) => (
            <AccountOption
              key={account.id}
              account={account}
              isSelected={account.id === selectedAccount.id}
              onPress={() => handleSelect(account.id)}
            />
          ))}
        </View>
      </BottomSheet>
    </>
  );
}

const styles = StyleSheet.create({
  button: { flexShrink: 1, justifyContent: 'center', minHeight: MIN_TOUCH_SIZE },
  pressed: { opacity: PRESSED_OPACITY },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.xxs },
  title: { flexShrink: 1 },
  options: { gap: spacing.xs },
});
