import { listOfferChanges, type Offer } from '@phasecrest/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { formatMoney } from '../../../formatting/money';
import { Notice } from '../../ui/notice/Notice';

interface OfferChangeNoticeProps {
  previousOffer: Offer;
  offer: Offer;
}

export function OfferChangeNotice({
  previousOffer,
  offer,
}: OfferChangeNoticeProps): ReactElement | null {
  const { t } = useTranslation('checkout');
  const changes = listOfferChanges(previousOffer, offer);
  if (changes.length === 0) return null;

  const prices = {
    previousPrice: formatMoney(previousOffer.amountCents),
    price: formatMoney(offer.amountCents),
  };
  const message = changes.map((change) => t(`offerChange.${change}`, prices)).join(' ');
  return <Notice tone="warning" title={t('offerChange.title')} message={message} />;
}
