import type { TradingAccount } from '@phasecrest/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useUrlOption } from '../../../hooks/useUrlFilter';
import { ChipGroup } from '../../ui/chip-group/ChipGroup';
import { BreachPanel } from '../breach-panel/BreachPanel';

/** Shows the latest breach report, and a selector if the account has earlier ones. */
export function AccountBreaches({ account }: { account: TradingAccount }): ReactElement | null {
  const { t } = useTranslation('breach');
  const breachIds = Array.from({ length: account.breachCount }, (_, index) => String(index + 1));
  const [breachId = breachIds.at(-1), setBreachId] = useUrlOption('breach', breachIds);
  if (breachId === undefined) return null;

  return (
    <>
      {breachIds.length > 1 && (
        <ChipGroup
          label={t('selector')}
          options={breachIds.map((value) => ({ value, label: t('number', { breachId: value }) }))}
          value={breachId}
          onChange={setBreachId}
        />
      )}
      {/* The key closes an open dialog when a newer breach arrives, so it cannot decide that one. */}
      <BreachPanel key={breachId} accountId={account.id} breachId={breachId} />
    </>
  );
}
