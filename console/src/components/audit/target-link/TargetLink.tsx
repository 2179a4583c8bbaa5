import type { AuditEntry, DocumentKey } from '@phasecrest/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router-dom';

import { useChallengeTitle } from '../../../hooks/useChallengeTitle';
import { useReferencedDocument } from '../../../hooks/useDocument';
import { getDetailPath, PATHS } from '../../../navigation/paths';

function ProductLink({ productId }: { productId: string }): ReactElement {
  const { t } = useTranslation('audit');
  const getChallengeTitle = useChallengeTitle();
  const product = useReferencedDocument('products', productId).data;
  return (
    <Link to={getDetailPath('products', productId)}>
      {product ? getChallengeTitle(product) : t('link.product')}
    </Link>
  );
}

/** An order is listed on its account's page. An order that bought no account has only its references. */
function OrderLink({ orderId }: { orderId: string }): ReactElement {
  const { t } = useTranslation('audit');
  const order = useReferencedDocument('orders', orderId).data;
  if (!order?.accountId) return <>{order?.paymentRef ?? orderId}</>;
  return <Link to={getDetailPath('accounts', order.accountId)}>{t('link.account')}</Link>;
}

export function TargetLink({
  targetType,
  targetId,
}: Pick<AuditEntry, 'targetType' | 'targetId'>): ReactElement | null {
  const { t } = useTranslation(['audit', 'documents']);
  switch (targetType) {
    case 'account':
      return <Link to={getDetailPath('accounts', targetId)}>{t('link.account')}</Link>;
    case 'payout':
      return <Link to={getDetailPath('payouts', targetId)}>{t('link.payout')}</Link>;
    case 'ticket':
      return <Link to={getDetailPath('tickets', targetId)}>{t('link.ticket')}</Link>;
    case 'document':
      return (
        <Link to={getDetailPath('documents', targetId)}>
          {t(`documents:name.${targetId as DocumentKey}`)}
        </Link>
      );
    case 'exchangeRate':
      return <Link to={PATHS.exchangeRates}>{targetId}</Link>;
    case 'product':
      return <ProductLink productId={targetId} />;
    case 'order':
      return <OrderLink orderId={targetId} />;
    case 'command':
      return null;
  }
}
