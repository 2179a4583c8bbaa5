import { applyRateRoundingUp, type Offer } from '@phasecrest/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { formatShortMoney } from '../../../formatting/money';
import { AppText } from '../../ui/app-text/AppText';
import { OptionCard } from '../../ui/option-card/OptionCard';
import { filterOffersByType } from '../checkout-flow/offerSelection';

interface SizeOptionsProps {
  offers: Offer[];
  selectedOffer: Offer;
  onSelect: (offer: Offer) => void;
}

export function SizeOptions({ offers, selectedOffer, onSelect }: SizeOptionsProps): ReactElement[] {
  const { t } = useTranslation('checkout');

  return filterOffersByType(offers, selectedOffer.rules.type).map((offer) => {
    const { sizeCents, dailyLossBps } = offer.rules;
    const dailyLimit = formatShortMoney(applyRateRoundingUp(sizeCents, dailyLossBps));
    return (
      <OptionCard
        key={offer.productId}
        title={formatShortMoney(sizeCents)}
        description={t('size.dailyLimit', { amount: dailyLimit })}
        trailing={<AppText variant="figure">{formatShortMoney(offer.amountCents)}</AppText>}
        isSelected={offer.productId === selectedOffer.productId}
        onPress={() => onSelect(offer)}
      />
    );
  });
}
