import type { ExchangeRate } from '@phasecrest/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useCallable } from '../../../hooks/useCallable';
import { ConfirmationDialog } from '../../ui/dialog/ConfirmationDialog';
import { DialogButton } from '../../ui/dialog/DialogButton';
import { Row } from '../../ui/layout/Layout';
import { RateDialog } from '../rate-dialog/RateDialog';

export function RateActions({ rate }: { rate: ExchangeRate }): ReactElement {
  const { t } = useTranslation('rates');
  const deleteExchangeRate = useCallable('deleteExchangeRate');
  const { currency } = rate;
  return (
    <Row justify="end">
      <DialogButton
        variant="text"
        size="compact"
        label={t('remove.action')}
        accessibleLabel={t('remove.confirm', { currency })}
      >
        {(closeDialog) => (
          <ConfirmationDialog
            title={t('remove.title', { currency })}
            message={t('remove.message')}
            confirmLabel={t('remove.confirm', { currency })}
            successMessage={t('remove.succeeded')}
            isDestructive
            onConfirm={() => deleteExchangeRate({ currency })}
            onClose={closeDialog}
          />
        )}
      </DialogButton>
      <DialogButton
        variant="secondary"
        size="compact"
        label={t('update')}
        accessibleLabel={t('updateCurrency', { currency })}
      >
        {(closeDialog) => <RateDialog rate={rate} onClose={closeDialog} />}
      </DialogButton>
    </Row>
  );
}
