import { DOCUMENT_KEYS, type DocumentKey, type PublishedDocument } from '@phasecrest/domain';
import { History, Upload } from 'lucide-react';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useNavigate } from 'react-router-dom';

import { VersionConflict } from './VersionConflict';
import { formatDateTime } from '../../../../../src/formatting/dates';
import { useDocumentDraft } from '../../../hooks/useDocumentDraft';
import { getDetailPath, getDocumentVersionPath } from '../../../navigation/paths';
import { PageLayout } from '../../shell/page-layout/PageLayout';
import { Button } from '../../ui/button/Button';
import { ButtonLink } from '../../ui/button/ButtonLink';
import { ChipGroup } from '../../ui/chip-group/ChipGroup';
import { ConfirmationDialog } from '../../ui/dialog/ConfirmationDialog';
import { DiscardGuard } from '../../ui/form/DiscardGuard';
import { FormField } from '../../ui/form/FormField';
import { Columns, Row } from '../../ui/layout/Layout';
import { Text } from '../../ui/text/Text';
import { MarkdownPreview } from '../markdown-preview/MarkdownPreview';

interface DocumentEditorProps {
  documentKey: DocumentKey;
  published: PublishedDocument | null;
}

export function DocumentEditor({ documentKey, published }: DocumentEditorProps): ReactElement {
  const { t } = useTranslation(['documents', 'common']);
  const navigate = useNavigate();
  const [isReviewing, setIsReviewing] = useState(false);
  const { form, ...draft } = useDocumentDraft(documentKey, published, () => setIsReviewing(true));

  return (
    <PageLayout
      title={t(`name.${documentKey}`)}
      description={
        published
          ? t('publishedVersion', {
              version: published.version,
              time: formatDateTime(published.updatedAt),
            })
          : t('neverPublished')
      }
      actions={
        published && (
          <ButtonLink
            variant="secondary"
            icon={History}
            to={getDocumentVersionPath(documentKey, published.version)}
            label={t('history.action')}
          />
        )
      }
    >
      <Row justify="space-between">
        <ChipGroup
          label={t('common:sections.documents')}
          options={DOCUMENT_KEYS.map((value) => ({ value, label: t(`name.${value}`) }))}
          value={documentKey}
          onChange={(key) => void navigate(getDetailPath('documents', key))}
        />
        <Row>
          <Text variant="caption" tone={draft.hasChanges ? 'warning' : undefined}>
            {t(draft.hasChanges ? 'hasChanges' : 'noChanges')}
          </Text>
          <Button
            icon={Upload}
            label={t('publish.action')}
            isDisabled={!draft.hasChanges || draft.isOutdated}
            onClick={() => void form.submitForm()}
          />
        </Row>
      </Row>
      {published && draft.isOutdated && (
        <VersionConflict
          published={published}
          onKeepDraft={() => draft.rebaseDraft(form.values.body)}
          onDiscardDraft={() => draft.rebaseDraft(published.body)}
        />
      )}
      <Columns>
        <FormField form={form} name="body" label={t('editor')} rowCount={23} isMonospace />
        <MarkdownPreview
          label={t('preview')}
          markdown={form.values.body.trim() || t('emptyPreview')}
        />
      </Columns>
      <Text variant="caption">{t(documentKey === 'faq' ? 'faqHint' : 'markdownHint')}</Text>
      {isReviewing && (
        <ConfirmationDialog
          title={t('publish.title', { name: t(`name.${documentKey}`) })}
          message={t(documentKey === 'terms' ? 'publish.termsMessage' : 'publish.message')}
          confirmLabel={t('publish.action')}
          successMessage={t('publish.succeeded')}
          onConfirm={draft.publishDraft}
          onClose={() => setIsReviewing(false)}
        />
      )}
      <DiscardGuard hasUnsavedChanges={draft.hasChanges} />
    </PageLayout>
  );
}
