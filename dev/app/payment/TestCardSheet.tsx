import CreditCard from 'lucide-react-native/icons/credit-card';
import { useState, type ReactElement } from 'react';

import type { SheetRequest } from './testCardSheetStore';
import { AppText } from '../../../src/components/ui/app-text/AppText';
import { BottomSheet } from '../../../src/components/ui/bottom-sheet/BottomSheet';
import { Button } from '../../../src/components/ui/button/Button';
import { Notice } from '../../../src/components/ui/notice/Notice';
import { OptionCard } from '../../../src/components/ui/option-card/OptionCard';
import { formatMoney } from '../../../src/formatting/money';
import { requestJson } from '../../requestJson';
import { TEST_CARDS } from '../../testCards';

const CARD_OPTIONS = [
  { title: 'Approved card', cardNumber: TEST_CARDS.approved },
  { title: 'Declined card', cardNumber: TEST_CARDS.declined },
  { title: 'Card without funds', cardNumber: TEST_CARDS.insufficientFunds },
];

export function TestCardSheet({ amountCents, chargeUrl, closeSheet }: SheetRequest): ReactElement {
  const [cardNumber, setCardNumber] = useState<string>(TEST_CARDS.approved);
  const [isCharging, setIsCharging] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  async function chargeCard(): Promise<void> {
    setIsCharging(true);
    try {
      const { status } = await requestJson<{ status: string }>('POST', chargeUrl, { cardNumber });
      closeSheet(status === 'paid' ? 'completed' : 'closed');
    } catch (error) {
      setErrorMessage(String(error));
      setIsCharging(false);
    }
  }

  const footer = (
    <>
      {errorMessage !== null && <Notice tone="loss" message={errorMessage} />}
      <Button
        label={`Charge ${formatMoney(amountCents)}`}
        isLoading={isCharging}
        onPress={() => void chargeCard()}
      />
    </>
  );

  return (
    <BottomSheet
      isVisible
      title="Test payment"
      isDismissible={!isCharging}
      footer={footer}
      onClose={() => closeSheet('closed')}
    >
      <AppText color="secondary">Choose a test card. No money moves.</AppText>
      {CARD_OPTIONS.map((option) => (
        <OptionCard
          key={option.cardNumber}
          title={option.title}
          description={option.cardNumber}
          icon={CreditCard}
          isSelected={option.cardNumber === cardNumber}
          onPress={() => setCardNumber(option.cardNumber)}
        />
      ))}
    </BottomSheet>
  );
}
