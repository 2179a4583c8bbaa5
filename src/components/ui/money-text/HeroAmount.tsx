import type { ReactElement } from 'react';
import { StyleSheet, Text } from 'react-native';

import { formatMoney } from '../../../formatting/money';
import { colors, fontFamilies } from '../../../styles/tokens';
import { AppText } from '../app-text/AppText';

/** Seven digits fit a card on a 320-point screen. With larger system text the figure shrinks to fit. */
export function HeroAmount({ cents }: { cents: number }): ReactElement {
  const [sign, digits] = formatMoney(cents).split('$');
  return (
    <AppText
      variant="display"
      numberOfLines={1}
      adjustsFontSizeToFit
      maxFontSizeMultiplier={1.25}
      style={styles.amount}
    >
      {sign}
      <Text style={styles.currencySymbol}>$</Text>
      {digits}
    </AppText>
  );
}

const styles = StyleSheet.create({
  amount: { fontFamily: fontFamilies.mono },
  currencySymbol: { color: colors.accent },
});
