import type { UserProfile } from '@phasecrest/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router-dom';

import { formatDate } from '../../../../../src/formatting/dates';
import { useReferencedDocument } from '../../../hooks/useDocument';
import { getFilteredPath } from '../../../navigation/paths';
import { Card } from '../../ui/card/Card';
import { QueryView } from '../../ui/query-view/QueryView';
import { Text } from '../../ui/text/Text';
import { ValueList } from '../../ui/value-list/ValueList';

const COUNTRY_NAMES = new Intl.DisplayNames('en', { type: 'region' });

function TraderDetails({ trader }: { trader: UserProfile }): ReactElement {
  const { t } = useTranslation();
  const { alias, email, country, createdAt, deletionRequestedAt } = trader;
  return (
    <ValueList
      rows={[
        { label: t('trader.alias'), value: <bdi>{alias}</bdi> },
        {
          label: t('trader.email'),
          value: <Link to={getFilteredPath('accounts', { search: email })}>{email}</Link>,
        },
        { label: t('trader.country'), value: COUNTRY_NAMES.of(country) },
        { label: t('trader.joined'), value: formatDate(createdAt) },
        {
          label: t('trader.deletionRequested'),
          value: deletionRequestedAt && formatDate(deletionRequestedAt),
        },
      ]}
    />
  );
}

export function TraderCard({ userId }: { userId: string | null }): ReactElement {
  const { t } = useTranslation();
  const traderQuery = useReferencedDocument('users', userId);
  const auditLink = userId !== null && (
    <Link to={getFilteredPath('auditLog', { trader: userId })}>{t('trader.changes')}</Link>
  );
  return (
    <Card title={t('columns.trader')} accessory={auditLink}>
      <QueryView query={traderQuery} skeletonHeight={108}>
        {(trader) =>
          trader ? (
            <TraderDetails trader={trader} />
          ) : (
            <Text variant="secondary">{t('trader.deleted')}</Text>
          )
        }
      </QueryView>
    </Card>
  );
}
