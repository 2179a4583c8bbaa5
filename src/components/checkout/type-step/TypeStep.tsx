import type { Offer } from '@phasecrest/domain';
import Store from 'lucide-react-native/icons/store';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TypeOption } from './TypeOption';
import { EmptyState } from '../../ui/empty-state/EmptyState';
import { Notice } from '../../ui/notice/Notice';
import { ScreenContainer } from '../../ui/screen-container/ScreenContainer';
import { filterOffersByType, listOfferPerType } from '../checkout-flow/offerSelection';
import { SelectionStep } from '../selection-step/SelectionStep';

interface TypeStepProps {
  offers: Offer[];
  /** Undefined if the selected product is no longer on sale. */
  selectedOffer: Offer | undefined;
  onSelect: (offer: Offer) => void;
  onContinue: () => void;
}

export function TypeStep({
  offers,
  selectedOffer,
  onSelect,
  onContinue,
}: TypeStepProps): ReactElement {
  const { t } = useTranslation('checkout');
  const isUnavailable = selectedOffer === undefined;

  if (offers.length === 0) {
    return (
      <ScreenContainer>
        <EmptyState icon={Store} title={t('empty.title')} message={t('empty.message')} />
      </ScreenContainer>
    );
  }
  return (
    <SelectionStep
      step="type"
      notice={isUnavailable && <Notice tone="warning" message={t('type.unavailable')} />}
      disabledReason={isUnavailable ? t('type.required') : null}
      onContinue={onContinue}
    >
      {listOfferPerType(offers, selectedOffer?.rules.sizeCents).map((offer) => (
        <TypeOption
          key={offer.rules.type}
          rules={offer.rules}
          minPriceCents={Math.min(
            ...filterOffersByType(offers, offer.rules.type).map(({ amountCents }) => amountCents),
          )}
          isSelected={offer.rules.type === selectedOffer?.rules.type}
          onPress={() => onSelect(offer)}
        />
      ))}
    </SelectionStep>
  );
}
