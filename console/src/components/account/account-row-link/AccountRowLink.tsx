import type { TradingAccount } from '@phasecrest/domain';
import type { ReactElement } from 'react';

import { getDetailPath } from '../../../navigation/paths';
import { RowLink } from '../../ui/table/RowLink';
import { AccountName } from '../account-name/AccountName';

export function AccountRowLink({ account }: { account: TradingAccount }): ReactElement {
  return (
    <RowLink to={getDetailPath('accounts', account.id)}>
      <AccountName account={account} />
    </RowLink>
  );
}
