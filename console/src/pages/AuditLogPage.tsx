import { AUDIT_TARGET_TYPES } from '@phasecrest/domain';
import { ScrollText, X } from 'lucide-react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AuditTable } from '../components/audit/audit-table/AuditTable';
import { PageLayout } from '../components/shell/page-layout/PageLayout';
import { Button } from '../components/ui/button/Button';
import { Card } from '../components/ui/card/Card';
import { OptionalFilter } from '../components/ui/chip-group/OptionalFilter';
import { EmptyState } from '../components/ui/empty-state/EmptyState';
import { NoMatches } from '../components/ui/empty-state/NoMatches';
import { SearchField } from '../components/ui/form/SearchField';
import { Row } from '../components/ui/layout/Layout';
import { useAuditEntries } from '../hooks/useAuditEntries';
import { useReferencedDocument } from '../hooks/useDocument';
import { useUrlFilter, useUrlOption } from '../hooks/useUrlFilter';

export function AuditLogPage(): ReactElement {
  const { t } = useTranslation(['audit', 'common']);
  const [targetType, setTargetType] = useUrlOption('type', AUDIT_TARGET_TYPES);
  const [operatorEmail, setOperatorEmail] = useUrlFilter('operator');
  const [userId, setUserId] = useUrlFilter('trader');
  const trader = useReferencedDocument('users', userId ?? null).data;
  const entries = useAuditEntries({
    targetType,
    userId,
    operatorEmail: operatorEmail?.toLowerCase(),
  });
  const emptyState =
    targetType || operatorEmail || userId ? (
      <NoMatches message={t('noMatch')} />
    ) : (
      <EmptyState icon={ScrollText} title={t('emptyTitle')} message={t('emptyMessage')} />
    );

  return (
    <PageLayout
      title={t('common:sections.auditLog')}
      description={trader ? t('traderDescription', { email: trader.email }) : t('description')}
      actions={
        userId && (
          <Button
            variant="secondary"
            icon={X}
            label={t('allTraders')}
            onClick={() => setUserId(undefined)}
          />
        )
      }
    >
      <Row justify="space-between">
        <OptionalFilter
          label={t('targetTypeFilter')}
          values={AUDIT_TARGET_TYPES}
          getLabel={(value) => t(`targetType.${value}`)}
          value={targetType}
          onChange={setTargetType}
        />
        <SearchField
          label={t('operatorSearch')}
          value={operatorEmail}
          onSearch={setOperatorEmail}
        />
      </Row>
      <Card>
        <AuditTable entries={entries} emptyState={emptyState} />
      </Card>
    </PageLayout>
  );
}
