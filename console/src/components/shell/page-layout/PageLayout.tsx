import { ChevronLeft } from 'lucide-react';
import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router-dom';

import styles from './PageLayout.module.css';
import { iconSizes } from '../../../../../src/styles/tokens';
import { PATHS, type Section } from '../../../navigation/paths';
import { Row, Stack } from '../../ui/layout/Layout';

interface PageLayoutProps {
  title: string;
  description?: string;
  badges?: ReactNode;
  /** Adds a link back to this section's list. */
  parentSection?: Section;
  actions?: ReactNode;
  children: ReactNode;
}

export function PageLayout({
  title,
  description,
  badges,
  parentSection,
  actions,
  children,
}: PageLayoutProps): ReactElement {
  const { t } = useTranslation();
  const headingRef = useRef<HTMLHeadingElement>(null);

  // A client-side navigation moves no focus, so a screen reader would not announce the new page.
  useEffect(() => headingRef.current?.focus({ preventScroll: true }), []);

  return (
    <Stack>
      <title>{t('pageTitle', { title })}</title>
      <div className={styles.header}>
        <div className={styles.heading}>
          {parentSection && (
            <Link to={PATHS[parentSection]} className={styles.parentLink}>
              <ChevronLeft size={iconSizes.sm} />
              {t(`sections.${parentSection}`)}
            </Link>
          )}
          <Row>
            <h1 ref={headingRef} tabIndex={-1} className={styles.title}>
              {title}
            </h1>
            {badges}
          </Row>
          {description && <p className={styles.description}>{description}</p>}
        </div>
        {actions && <Row>{actions}</Row>}
      </div>
      {children}
    </Stack>
  );
}
