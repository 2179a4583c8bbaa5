import type { AuditEntry, Payout } from '@phasecrest/domain';
import { UserCheck } from 'lucide-react';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TakeOverDialog } from './TakeOverDialog';
import { usePayoutAssignment } from '../../../hooks/payoutQueries';
import { Button } from '../../ui/button/Button';
import type { DialogProps } from '../../ui/dialog/FormDialog';

interface TakeOverButtonProps extends Pick<DialogProps, 'rows'> {
  payout: Payout;
}

/** The dialog keeps the assignment that it opened with, so that the server refuses it after another takeover. */
export function TakeOverButton({ payout, rows }: TakeOverButtonProps): ReactElement {
  const { t } = useTranslation('payouts');
  const { entryQuery, isAssignee } = usePayoutAssignment(payout);
  const [dialogEntry, setDialogEntry] = useState<AuditEntry | null>(null);
  const currentEntry = entryQuery.data;

  return (
    <>
      {currentEntry && !isAssignee && (
        <Button
          variant="secondary"
          icon={UserCheck}
          label={t('takeOver.action')}
          onClick={() => setDialogEntry(currentEntry)}
        />
      )}
      {dialogEntry && (
        <TakeOverDialog
          payoutId={payout.id}
          assignmentEntry={dialogEntry}
          rows={rows}
          onClose={() => setDialogEntry(null)}
        />
      )}
    </>
  );
}
