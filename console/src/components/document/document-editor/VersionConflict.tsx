import type { PublishedDocument } from '@phasecrest/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../ui/button/Button';
import { Notice } from '../../ui/notice/Notice';
import { MarkdownPreview } from '../markdown-preview/MarkdownPreview';

interface VersionConflictProps {
  published: PublishedDocument;
  onKeepDraft: () => void;
  onDiscardDraft: () => void;
}

export function VersionConflict({
  published: { version, body },
  onKeepDraft,
  onDiscardDraft,
}: VersionConflictProps): ReactElement {
  const { t } = useTranslation('documents');
  return (
    <>
      <Notice
        tone="warning"
        title={t('conflict.title', { version })}
        message={t('conflict.message')}
        actions={
          <>
            <Button variant="text" label={t('conflict.discardDraft')} onClick={onDiscardDraft} />
            <Button variant="secondary" label={t('conflict.keepDraft')} onClick={onKeepDraft} />
          </>
        }
      />
      <MarkdownPreview label={t('conflict.latestVersion', { version })} markdown={body} />
    </>
  );
}
