import { getBreachReviewStatus, type Breach } from '@phasecrest/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useOpenCheckout } from '../../home/useOpenCheckout';
import { Button } from '../../ui/button/Button';
import { ButtonRow } from '../../ui/button/ButtonRow';

interface ReportActionsProps {
  breach: Breach;
  productId: string;
  onRequestReview: () => void;
}

export function ReportActions({
  breach,
  productId,
  onRequestReview,
}: ReportActionsProps): ReactElement {
  const { t } = useTranslation('breach');
  const navigation = useNavigation();
  const openCheckout = useOpenCheckout();
  const reviewStatus = getBreachReviewStatus(breach);
  const ticketId = breach.reviewTicketId;

  return (
    <ButtonRow>
      {reviewStatus === 'not_requested' && (
        <Button
          isCompact
          variant="secondary"
          label={t('request.title')}
          onPress={onRequestReview}
        />
      )}
      {ticketId !== null && (
        <Button
          isCompact
          variant="secondary"
          label={t('viewTicket')}
          onPress={() => navigation.navigate('Ticket', { ticketId }, { pop: true })}
        />
      )}
      {reviewStatus !== 'reinstated' && (
        <Button isCompact label={t('newChallenge')} onPress={() => openCheckout({ productId })} />
      )}
    </ButtonRow>
  );
}
