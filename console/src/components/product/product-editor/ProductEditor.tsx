import type { ChallengeProduct } from '@phasecrest/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useNavigate } from 'react-router-dom';

import { DeactivateProductButton } from './DeactivateProductButton';
import { ProductFields } from './ProductFields';
import { ProductPreview } from './ProductPreview';
import { useChallengeTitle } from '../../../hooks/useChallengeTitle';
import { useProductDraft } from '../../../hooks/useProductDraft';
import { PATHS } from '../../../navigation/paths';
import { useAuditRows } from '../../audit/audit-rows/useAuditRows';
import { PageLayout } from '../../shell/page-layout/PageLayout';
import { Button } from '../../ui/button/Button';
import { ConfirmationDialog } from '../../ui/dialog/ConfirmationDialog';
import { CheckboxField } from '../../ui/form/CheckboxField';
import { DiscardGuard, SAVED_NAVIGATION_STATE } from '../../ui/form/DiscardGuard';
import { Row, SplitView, Stack } from '../../ui/layout/Layout';
import { Notice } from '../../ui/notice/Notice';
import { AvailabilityBadge } from '../availability-badge/AvailabilityBadge';

/** Creates a product if `product` is null. */
export function ProductEditor({ product }: { product: ChallengeProduct | null }): ReactElement {
  const { t } = useTranslation('products');
  const navigate = useNavigate();
  const getChallengeTitle = useChallengeTitle();
  const getAuditRows = useAuditRows();
  const [isReviewing, setIsReviewing] = useState(false);
  const { form, ...draft } = useProductDraft(product, {
    onReview: () => setIsReviewing(true),
    onSaved: () => void navigate(PATHS.products, { state: SAVED_NAVIGATION_STATE }),
  });
  const changeRows = getAuditRows(draft.changes);
  const isUnchanged = draft.definition !== undefined && changeRows.length === 0;

  return (
    <PageLayout
      title={product ? getChallengeTitle(product) : t('create')}
      parentSection="products"
      badges={product && <AvailabilityBadge isActive={product.active} />}
      actions={
        product && (
          <DeactivateProductButton product={product} onDeactivated={draft.markDeactivated} />
        )
      }
    >
      {draft.isOutdated && (
        <Notice
          tone="warning"
          title={t('outdated.title')}
          message={t('outdated.message')}
          actions={
            <Button variant="secondary" label={t('outdated.reload')} onClick={draft.resetDraft} />
          }
        />
      )}
      <SplitView>
        <form noValidate onSubmit={form.handleSubmit}>
          <Stack>
            <ProductFields form={form} />
            <Row justify="space-between">
              <CheckboxField form={form} name="active" label={t('fields.active')} />
              <Button
                type="submit"
                label={t(isUnchanged ? 'save.unchanged' : 'save.review')}
                isDisabled={isUnchanged || draft.isOutdated}
              />
            </Row>
          </Stack>
        </form>
        <ProductPreview product={draft.definition} />
      </SplitView>
      {isReviewing && (
        <ConfirmationDialog
          title={t(product ? 'save.editTitle' : 'save.createTitle')}
          message={t(product ? 'save.editMessage' : 'save.createMessage')}
          rows={changeRows}
          confirmLabel={t('save.confirm')}
          successMessage={t('save.succeeded')}
          onConfirm={draft.saveDraft}
          onClose={() => setIsReviewing(false)}
        />
      )}
      <DiscardGuard hasUnsavedChanges={form.dirty} />
    </PageLayout>
  );
}
