import type { ReactElement } from 'react';
import { Link } from 'react-router-dom';

import type { ButtonProps } from './Button';
import styles from './Button.module.css';
import { iconSizes } from '../../../../../src/styles/tokens';

interface ButtonLinkProps extends Pick<
  ButtonProps,
  'label' | 'accessibleLabel' | 'variant' | 'size' | 'icon'
> {
  to: string;
}

export function ButtonLink({
  to,
  label,
  accessibleLabel,
  variant = 'primary',
  size = 'regular',
  icon: Icon,
}: ButtonLinkProps): ReactElement {
  return (
    <Link
      to={to}
      className={styles.button}
      data-variant={variant}
      data-size={size}
      aria-label={accessibleLabel}
    >
      {Icon && <Icon size={iconSizes.sm} />}
      {label}
    </Link>
  );
}
