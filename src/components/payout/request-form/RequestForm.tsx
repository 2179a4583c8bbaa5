import {
  calculateEligiblePayout,
  calculatePayoutSplit,
  createPayoutFormSchema,
  type PayoutMethod,
  type TradingAccount,
} from '@phasecrest/domain';
import { randomUUID } from 'expo-crypto';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, type ScrollView } from 'react-native';

import { AmountField } from './AmountField';
import { useRequestDisabledReason } from '../../../hooks/payouts/useRequestDisabledReason';
import { ConnectionBanner } from '../../connection/connection-banner/ConnectionBanner';
import { Button } from '../../ui/button/Button';
import { DiscardGuard } from '../../ui/form/DiscardGuard';
import { useZodForm } from '../../ui/form/useZodForm';
import { ScreenContainer } from '../../ui/screen-container/ScreenContainer';
import { AccountSelect } from '../account-select/AccountSelect';
import { EligibleAmountCard } from '../eligible-amount-card/EligibleAmountCard';
import { MethodOptions } from '../method-options/MethodOptions';
import { useSelectedMethod } from '../method-options/useSelectedMethod';
import { ReviewSheet, type PayoutDraft } from '../review-sheet/ReviewSheet';
import { SplitPreview } from '../split-preview/SplitPreview';

interface RequestFormProps {
  account: TradingAccount;
  methods: PayoutMethod[];
  onSelectAccount: (accountId: string) => void;
  onRequested: () => void;
}

export function RequestForm({
  account,
  methods,
  onSelectAccount,
  onRequested,
}: RequestFormProps): ReactElement {
  const { t } = useTranslation('payout');
  const scrollViewRef = useRef<ScrollView>(null);
  const [draft, setDraft] = useState<PayoutDraft | null>(null);
  const { selectedMethod, selectMethod } = useSelectedMethod(methods);
  const disabledReason = useRequestDisabledReason(account);

  const schema = createPayoutFormSchema(account);
  const form = useZodForm({ schema, initialValues: { amount: '' }, onSubmit: openReview });
  const validAmountCents = schema.safeParse(form.values).data?.amountCents ?? null;
  const eligibleCents = calculateEligiblePayout(account);

  // The limit follows the live balance and the selected account.
  const { validateForm } = form;
  useEffect(() => void validateForm(), [eligibleCents, validateForm]);

  function openReview({ amountCents }: { amountCents: number }): void {
    if (selectedMethod === undefined) return;
    setDraft({
      requestId: randomUUID(),
      account,
      method: selectedMethod,
      split: calculatePayoutSplit(account, amountCents),
    });
  }

  function handleReview(): void {
    Keyboard.dismiss();
    if (validAmountCents === null) scrollViewRef.current?.scrollTo({ y: 0 });
    void form.submitForm();
  }

  function handleRequested(): void {
    onRequested();
    setDraft(null);
  }

  const methodPrompt = t(methods.length === 0 ? 'request.addMethod' : 'request.selectMethod');
  const footer = (
    <Button
      label={t('request.review')}
      disabledReason={disabledReason ?? (selectedMethod ? null : methodPrompt)}
      onPress={handleReview}
    />
  );

  return (
    <ScreenContainer banner={<ConnectionBanner />} footer={footer} scrollViewRef={scrollViewRef}>
      <EligibleAmountCard account={account}>
        <AccountSelect selectedAccountId={account.id} onSelect={onSelectAccount} />
      </EligibleAmountCard>
      <AmountField form={form} amountCents={validAmountCents} eligibleCents={eligibleCents} />
      <MethodOptions
        methods={methods}
        selectedMethodId={selectedMethod?.id}
        onSelect={selectMethod}
      />
      {validAmountCents !== null && (
        <SplitPreview split={calculatePayoutSplit(account, validAmountCents)} />
      )}
      {draft && (
        <ReviewSheet draft={draft} onRequested={handleRequested} onClose={() => setDraft(null)} />
      )}
      {/* The open sheet takes the back action, and its confirmation must be able to leave the screen. */}
      <DiscardGuard hasUnsavedChanges={form.dirty && draft === null} />
    </ScreenContainer>
  );
}
