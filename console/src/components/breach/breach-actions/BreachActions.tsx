import { getBreachReviewStatus, type Breach, type TradingAccount } from '@phasecrest/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import styles from './BreachActions.module.css';
import { useCallable } from '../../../hooks/useCallable';
import { AccountName } from '../../account/account-name/AccountName';
import { DialogButton } from '../../ui/dialog/DialogButton';
import { ReasonDialog } from '../../ui/dialog/ReasonDialog';

interface BreachActionsProps {
  account: TradingAccount;
  breach: Breach;
}

interface DecisionDialogProps extends BreachActionsProps {
  decision: 'uphold' | 'reinstate';
  onClose: () => void;
}

function DecisionDialog({ account, breach, decision, onClose }: DecisionDialogProps): ReactElement {
  const { t } = useTranslation(['breach', 'common']);
  const sendDecision = useCallable(decision === 'uphold' ? 'upholdBreach' : 'reinstateAccount');
  return (
    <ReasonDialog
      title={t(`${decision}.title`)}
      message={t(`${decision}.message`)}
      rows={[
        { label: t('common:columns.account'), value: <AccountName account={account} /> },
        { label: t('number', { breachId: breach.id }), value: t(`common:lossRule.${breach.rule}`) },
      ]}
      audience="trader"
      confirmLabel={t(`${decision}.action`)}
      successMessage={t(`${decision}.succeeded`)}
      onConfirm={(reason) => sendDecision({ accountId: account.id, breachId: breach.id, reason })}
      onClose={onClose}
    />
  );
}

/** An upheld breach can still be reinstated, since new facts can follow the decision. */
export function BreachActions(props: BreachActionsProps): ReactElement {
  const { t } = useTranslation('breach');
  const reviewStatus = getBreachReviewStatus(props.breach);
  return (
    <div className={styles.actions}>
      <DialogButton
        variant="secondary"
        label={t('uphold.action')}
        isAvailable={reviewStatus === 'in_review'}
      >
        {(closeDialog) => <DecisionDialog {...props} decision="uphold" onClose={closeDialog} />}
      </DialogButton>
      <DialogButton
        variant="secondary"
        label={t('reinstate.action')}
        isAvailable={reviewStatus !== 'reinstated'}
      >
        {(closeDialog) => <DecisionDialog {...props} decision="reinstate" onClose={closeDialog} />}
      </DialogButton>
    </div>
  );
}
