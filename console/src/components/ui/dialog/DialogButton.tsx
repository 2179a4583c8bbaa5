import { useState, type ReactElement, type ReactNode } from 'react';

import { Button, type ButtonProps } from '../button/Button';

interface DialogButtonProps extends Omit<ButtonProps, 'onClick' | 'type'> {
  /** False hides the button. An open dialog stays, so that it can show the server's refusal. */
  isAvailable?: boolean;
  children: (closeDialog: () => void) => ReactNode;
}

export function DialogButton({
  isAvailable = true,
  children,
  ...buttonProps
}: DialogButtonProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      {isAvailable && <Button {...buttonProps} onClick={() => setIsOpen(true)} />}
      {isOpen && children(() => setIsOpen(false))}
    </>
  );
}
