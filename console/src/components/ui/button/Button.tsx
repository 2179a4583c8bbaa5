import { LoaderCircle, type LucideIcon } from 'lucide-react';
import type { MouseEvent, ReactElement } from 'react';

import styles from './Button.module.css';
import { iconSizes } from '../../../../../src/styles/tokens';

export interface ButtonProps {
  label: string;
  /** Distinguishes buttons that repeat in a list. It must contain `label`. */
  accessibleLabel?: string;
  variant?: 'primary' | 'secondary' | 'destructive' | 'text';
  size?: 'regular' | 'compact';
  type?: 'button' | 'submit';
  icon?: LucideIcon;
  isLoading?: boolean;
  isDisabled?: boolean;
  onClick?: () => void;
}

export function Button({
  label,
  accessibleLabel,
  variant = 'primary',
  size = 'regular',
  type = 'button',
  icon,
  isLoading = false,
  isDisabled = false,
  onClick,
}: ButtonProps): ReactElement {
  const Icon = isLoading ? LoaderCircle : icon;
  const isInactive = isDisabled || isLoading;

  // The `disabled` attribute would drop keyboard focus, so an inactive button cancels its clicks.
  function handleClick(event: MouseEvent): void {
    if (isInactive) event.preventDefault();
    else onClick?.();
  }

  return (
    <button
      type={type}
      className={styles.button}
      data-variant={variant}
      data-size={size}
      aria-label={accessibleLabel}
      aria-busy={isLoading}
      aria-disabled={isInactive}
      onClick={handleClick}
    >
      {Icon && <Icon size={iconSizes.sm} />}
      {label}
    </button>
  );
}
