import type { Breach, TradingAccount } from '@phasecrest/domain';
import { useState, type ReactElement } from 'react';

import { ReportActions } from './ReportActions';
import { useBreach } from '../../../hooks/breaches/useBreach';
import { ConnectionBanner } from '../../connection/connection-banner/ConnectionBanner';
import { ResourceScreen } from '../../connection/resource-screen/ResourceScreen';
import { ScreenContainer } from '../../ui/screen-container/ScreenContainer';
import { BreachEquityCard } from '../breach-equity-card/BreachEquityCard';
import { BreachHeading } from '../breach-heading/BreachHeading';
import { BreachTradesCard } from '../breach-trades-card/BreachTradesCard';
import { CalculationCard } from '../calculation-card/CalculationCard';
import { ReviewNotice } from '../review-notice/ReviewNotice';
import { ReviewRequestSheet } from '../review-request-sheet/ReviewRequestSheet';

export const REPORT_SKELETON_HEIGHTS = [24, 86, 266, 340];

interface BreachReportProps {
  /** Only the fields that are fixed at purchase. Every other figure comes from the evidence. */
  account: Pick<TradingAccount, 'id' | 'productId' | 'rules' | 'startBalanceCents'>;
  breachId: string;
}

export function BreachReport({ account, breachId }: BreachReportProps): ReactElement {
  const breachResource = useBreach(account.id, breachId);
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  function renderActions(breach: Breach): ReactElement | null {
    const isDecidedWithoutTicket = breach.decision !== null && breach.reviewTicketId === null;
    if (isDecidedWithoutTicket) return null;
    return (
      <ReportActions
        breach={breach}
        productId={account.productId}
        onRequestReview={() => setIsSheetVisible(true)}
      />
    );
  }

  return (
    <ResourceScreen resource={breachResource} skeletonHeights={REPORT_SKELETON_HEIGHTS}>
      {(breach) => (
        <ScreenContainer banner={<ConnectionBanner />} footer={renderActions(breach)}>
          <BreachHeading breach={breach} rules={account.rules} />
          <ReviewNotice breach={breach} />
          <BreachEquityCard breach={breach} startBalanceCents={account.startBalanceCents} />
          <CalculationCard evidence={breach} rules={account.rules} />
          <BreachTradesCard evidence={breach} />
          <ReviewRequestSheet
            breach={breach}
            isVisible={isSheetVisible}
            onClose={() => setIsSheetVisible(false)}
          />
        </ScreenContainer>
      )}
    </ResourceScreen>
  );
}
