import { calculateEligiblePayout } from '@phasecrest/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAccounts } from '../../../hooks/useAccounts';
import { useAccountTitle } from '../../account/account-title/useAccountTitle';
import { useLoginLabel } from '../../account/account-title/useLoginLabel';
import { BottomSheet } from '../../ui/bottom-sheet/BottomSheet';
import { Button } from '../../ui/button/Button';
import { MoneyText } from '../../ui/money-text/MoneyText';
import { OptionCard } from '../../ui/option-card/OptionCard';

interface AccountSelectProps {
  selectedAccountId: string;
  onSelect: (accountId: string) => void;
}

/** Renders nothing unless the trader has another active funded account. */
export function AccountSelect({
  selectedAccountId,
  onSelect,
}: AccountSelectProps): ReactElement | null {
  const { t } = useTranslation('payout', { keyPrefix: 'request' });
  const getAccountTitle = useAccountTitle();
  const getLoginLabel = useLoginLabel();
  const { data: accounts = [] } = useAccounts();
  const [isOpen, setIsOpen] = useState(false);
  const fundedAccounts = accounts.filter(
    ({ phase, status }) => phase === 'funded' && status === 'active',
  );
  if (fundedAccounts.every(({ id }) => id === selectedAccountId)) return null;

  function handleSelect(accountId: string): void {
    setIsOpen(false);
    onSelect(accountId);
  }

  return (
    <>
      <Button
        isCompact
        variant="secondary"
        label={t('changeAccount')}
        onPress={() => setIsOpen(true)}
      />
      <BottomSheet
        isVisible={isOpen}
        title={t('accountSheetTitle')}
        onClose={() => setIsOpen(false)}
      >
        {fundedAccounts.map((account) => (
          <OptionCard
            key={account.id}
            title={getAccountTitle(account.rules)}
            description={getLoginLabel(account)}
            trailing={<MoneyText cents={calculateEligiblePayout(account)} />}
            isSelected={account.id === selectedAccountId}
            onPress={() => handleSelect(account.id)}
          />
        ))}
      </BottomSheet>
    </>
  );
}
