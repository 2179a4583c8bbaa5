import type { Ticket } from '@phasecrest/domain';
import { CircleCheck } from 'lucide-react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useCallable } from '../../../hooks/useCallable';
import { ConfirmationDialog } from '../../ui/dialog/ConfirmationDialog';
import { DialogButton } from '../../ui/dialog/DialogButton';

export function CloseTicketButton({ ticket }: { ticket: Ticket }): ReactElement {
  const { t } = useTranslation('tickets');
  const closeTicket = useCallable('closeTicket');
  return (
    <DialogButton
      variant="secondary"
      icon={CircleCheck}
      label={t('close.action')}
      isAvailable={ticket.status !== 'closed' && !ticket.isDecisionPending}
    >
      {(closeDialog) => (
        <ConfirmationDialog
          title={t('close.title')}
          message={t('close.message')}
          confirmLabel={t('close.action')}
          successMessage={t('close.succeeded')}
          onConfirm={() => closeTicket({ ticketId: ticket.id })}
          onClose={closeDialog}
        />
      )}
    </DialogButton>
  );
}
