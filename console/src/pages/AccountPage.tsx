import type { ReactElement } from 'react';
import { useParams } from 'react-router-dom';

import { AccountDetail } from '../components/account/account-detail/AccountDetail';
import { DetailView } from '../components/shell/detail-view/DetailView';
import { useDocument } from '../hooks/useDocument';

export function AccountPage(): ReactElement {
  const { accountId = '' } = useParams();
  const accountQuery = useDocument('accounts', accountId);
  return (
    <DetailView section="accounts" query={accountQuery}>
      {(account) => <AccountDetail account={account} />}
    </DetailView>
  );
}
