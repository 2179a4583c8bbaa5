import { ChevronRight } from 'lucide-react';
import type { ReactElement, ReactNode } from 'react';
import { Link } from 'react-router-dom';

import styles from './FigureTile.module.css';
import { iconSizes } from '../../../../../src/styles/tokens';
import { Text } from '../text/Text';

interface FigureTileProps {
  label: string;
  value: ReactNode;
  caption?: string;
  /** Makes the tile a link. */
  to?: string;
  isHighlighted?: boolean;
}

export function FigureTile({
  label,
  value,
  caption,
  to,
  isHighlighted = false,
}: FigureTileProps): ReactElement {
  const attributes = { className: styles.tile, 'data-highlighted': isHighlighted };
  const content = (
    <>
      <span className={styles.label}>
        {label}
        {to && <ChevronRight size={iconSizes.sm} />}
      </span>
      <span className={styles.value}>{value}</span>
      {caption && <Text variant="caption">{caption}</Text>}
    </>
  );
  return to ? (
    <Link {...attributes} to={to}>
      {content}
    </Link>
  ) : (
    <div {...attributes}>{content}</div>
  );
}
