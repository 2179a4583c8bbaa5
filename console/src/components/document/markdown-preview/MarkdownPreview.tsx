import { renderMarkdown } from '@phasecrest/domain';
import { useDeferredValue, useMemo, type ReactElement } from 'react';

import styles from './MarkdownPreview.module.css';

export function MarkdownPreview({
  label,
  markdown,
  isFullHeight = false,
}: {
  label: string;
  markdown: string;
  /** Shows the whole text instead of scrolling it. */
  isFullHeight?: boolean;
}): ReactElement {
  const deferredMarkdown = useDeferredValue(markdown);
  // `renderMarkdown` escapes raw markup and drops unsafe links, exactly as it does for the app.
  const content = useMemo(() => ({ __html: renderMarkdown(deferredMarkdown) }), [deferredMarkdown]);
  return (
    <div className={styles.preview}>
      <strong>{label}</strong>
      <section
        className={styles.content}
        data-full-height={isFullHeight}
        aria-label={label}
        tabIndex={0}
        dangerouslySetInnerHTML={content}
      />
    </div>
  );
}
