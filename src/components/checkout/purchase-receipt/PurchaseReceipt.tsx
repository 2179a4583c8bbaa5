import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { formatMoney } from '../../../formatting/money';
import { useAccounts } from '../../../hooks/useAccounts';
import type { PurchaseResult } from '../../../hooks/usePurchase';
import { playHaptic } from '../../../styles/haptics';
import { AccountStatusBadge } from '../../account/account-status-badge/AccountStatusBadge';
import { useAccountTitle } from '../../account/account-title/useAccountTitle';
import { Button } from '../../ui/button/Button';
import type { LabeledValueProps } from '../../ui/labeled-value/LabeledValue';
import { Receipt } from '../../ui/receipt/Receipt';
import { ScreenContainer } from '../../ui/screen-container/ScreenContainer';

const RECEIPT_STATUSES = {
  confirming: 'pending',
  paid: 'success',
  paid_earlier: 'success',
} as const;

type ReceiptResult = PurchaseResult & { outcome: keyof typeof RECEIPT_STATUSES };

interface PurchaseReceiptProps {
  result: ReceiptResult;
  onOpenHome: () => void;
  onBuyAnother: () => void;
}

export function hasReceipt(result: PurchaseResult | null): result is ReceiptResult {
  return result !== null && result.outcome in RECEIPT_STATUSES;
}

export function PurchaseReceipt({
  result: { outcome, intent },
  onOpenHome,
  onBuyAnother,
}: PurchaseReceiptProps): ReactElement {
  const { t } = useTranslation('checkout');
  const getAccountTitle = useAccountTitle();
  // Loads the whole list, so that Home does not first show the one from before the purchase.
  const account = useAccounts().data?.find(({ orderId }) => orderId === intent.orderId);
  const isLoginReady = outcome === 'paid' && account?.status === 'active';

  useEffect(() => {
    if (outcome === 'paid') playHaptic('success');
  }, [outcome]);

  const rows: LabeledValueProps[] = [
    { label: t('receipt.challenge'), value: getAccountTitle(intent.offer.rules), isFigure: false },
    { label: t('receipt.platform'), value: t('platform.name'), isFigure: false },
    { label: t('receipt.amount'), value: formatMoney(intent.offer.amountCents) },
  ];
  if (account !== undefined) {
    rows.push({
      label: t('receipt.account'),
      value: <AccountStatusBadge status={account.status} />,
    });
  }

  const footer = (
    <>
      <Button label={t('receipt.openHome')} onPress={onOpenHome} />
      {outcome === 'paid_earlier' && (
        <Button variant="secondary" label={t('receipt.buyAnother')} onPress={onBuyAnother} />
      )}
    </>
  );

  return (
    <ScreenContainer footer={footer}>
      <Receipt
        status={RECEIPT_STATUSES[outcome]}
        title={t(`receipt.${outcome}.title`)}
        message={t(isLoginReady ? 'receipt.paid.readyMessage' : `receipt.${outcome}.message`)}
        rows={rows}
      />
    </ScreenContainer>
  );
}
