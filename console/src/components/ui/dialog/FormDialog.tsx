import {
  useId,
  useLayoutEffect,
  useRef,
  type ReactElement,
  type ReactNode,
  type SyntheticEvent,
} from 'react';
import { createPortal } from 'react-dom';
import { useTranslation } from 'react-i18next';

import styles from './FormDialog.module.css';
import type { Form } from '../../../hooks/useForm';
import { Button } from '../button/Button';
import { Row, Stack } from '../layout/Layout';
import { ErrorNotice } from '../notice/ErrorNotice';
import { ValueList, type LabeledValue } from '../value-list/ValueList';

export interface DialogProps {
  title: string;
  message: string;
  /** The values that the operator confirms. */
  rows?: LabeledValue[];
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  onClose: () => void;
  children?: ReactNode;
}

/** A modal form that is open while it is mounted. */
export function FormDialog<Values>({
  form,
  title,
  message,
  rows,
  confirmLabel,
  cancelLabel,
  isDestructive = false,
  onClose,
  children,
}: DialogProps & { form: Form<Values> }): ReactElement {
  const { t } = useTranslation();
  const titleId = useId();
  const dialogRef = useRef<HTMLDialogElement>(null);

  // The cleanup runs before React removes the element, so the browser returns focus to the opener.
  useLayoutEffect(() => {
    const dialog = dialogRef.current;
    dialog?.showModal();
    return () => dialog?.close();
  }, []);

  function handleEscape(event: SyntheticEvent): void {
    if (form.dirty || form.isSubmitting) event.preventDefault();
  }

  function handleClose(): void {
    // Strict Mode closes and reopens the dialog on mount.
    if (!dialogRef.current?.open) onClose();
  }

  return createPortal(
    <dialog
      ref={dialogRef}
      className={styles.dialog}
      aria-labelledby={titleId}
      onCancel={handleEscape}
      onClose={handleClose}
    >
      <form noValidate onSubmit={form.handleSubmit}>
        <Stack>
          <div>
            <h2 id={titleId} className={styles.title}>
              {title}
            </h2>
            <p className={styles.message}>{message}</p>
          </div>
          {rows && (
            <div className={styles.summary}>
              <ValueList rows={rows} />
            </div>
          )}
          {children}
          <ErrorNotice code={form.submitErrorCode} />
          <Row justify="end">
            <Button
              variant="text"
              label={cancelLabel ?? t('cancel')}
              isDisabled={form.isSubmitting}
              onClick={onClose}
            />
            <Button
              type="submit"
              variant={isDestructive ? 'destructive' : 'primary'}
              label={confirmLabel}
              isLoading={form.isSubmitting}
            />
          </Row>
        </Stack>
      </form>
    </dialog>,
    document.body,
  );
}
