import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { formatDateTime } from '../../../../../src/formatting/dates';
import { getDocumentVersionPath } from '../../../navigation/paths';
import type { DocumentVersion } from '../../../services/documents';
import { PageLayout } from '../../shell/page-layout/PageLayout';
import { Badge } from '../../ui/badge/Badge';
import { ButtonLink } from '../../ui/button/ButtonLink';
import { MarkdownPreview } from '../markdown-preview/MarkdownPreview';

export function VersionDetail({
  documentVersion: { key, body, version, latestVersion, updatedAt },
}: {
  documentVersion: DocumentVersion;
}): ReactElement {
  const { t } = useTranslation('documents');
  const isLatest = version === latestVersion;
  return (
    <PageLayout
      title={t(`name.${key}`)}
      parentSection="documents"
      badges={
        <Badge
          tone={isLatest ? 'profit' : 'neutral'}
          label={t(isLatest ? 'history.current' : 'history.replaced')}
        />
      }
      actions={
        <>
          {version > 1 && (
            <ButtonLink
              variant="secondary"
              to={getDocumentVersionPath(key, version - 1)}
              label={t('history.previous')}
            />
          )}
          {!isLatest && (
            <ButtonLink
              variant="secondary"
              to={getDocumentVersionPath(key, version + 1)}
              label={t('history.next')}
            />
          )}
        </>
      }
    >
      <MarkdownPreview
        label={t('publishedVersion', { version, time: formatDateTime(updatedAt) })}
        markdown={body}
        isFullHeight
      />
    </PageLayout>
  );
}
