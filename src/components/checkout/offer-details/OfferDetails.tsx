import type { Offer } from '@phasecrest/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { formatMoney } from '../../../formatting/money';
import { spacing } from '../../../styles/tokens';
import { useAccountTitle } from '../../account/account-title/useAccountTitle';
import { useRuleRows } from '../../account/rule-rows/useRuleRows';
import { AppText } from '../../ui/app-text/AppText';
import { Button } from '../../ui/button/Button';
import { Card } from '../../ui/card/Card';
import { Divider } from '../../ui/divider/Divider';
import { LabeledValue } from '../../ui/labeled-value/LabeledValue';
import { LabeledValueCard } from '../../ui/labeled-value/LabeledValueCard';

interface OfferDetailsProps {
  offer: Offer;
  isChangeDisabled: boolean;
  onChangeSelection: () => void;
}

export function OfferDetails({
  offer,
  isChangeDisabled,
  onChangeSelection,
}: OfferDetailsProps): ReactElement {
  const { t } = useTranslation('checkout');
  const getAccountTitle = useAccountTitle();
  const ruleRows = useRuleRows(offer.rules);

  return (
    <>
      <Card>
        <View style={styles.header}>
          <View style={styles.title}>
            <AppText variant="heading">{getAccountTitle(offer.rules)}</AppText>
            <AppText variant="caption" color="muted">
              {t('platform.name')}
            </AppText>
          </View>
          <Button
            variant="text"
            label={t('review.change')}
            isDisabled={isChangeDisabled}
            onPress={onChangeSelection}
            style={styles.changeButton}
          />
        </View>
        <Divider />
        <LabeledValue label={t('review.price')} value={formatMoney(offer.amountCents)} />
      </Card>
      <LabeledValueCard rows={ruleRows} />
    </>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  title: { flex: 1 },
  // Aligns the button's label with the price below it.
  changeButton: { marginRight: -spacing.xs },
});
