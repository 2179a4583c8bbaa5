import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Table, type TableProps } from './Table';
import type { PagedList } from '../../../hooks/usePagedList';
import { Button } from '../button/Button';
import { Row } from '../layout/Layout';
import { QueryView } from '../query-view/QueryView';
import { Text } from '../text/Text';

interface PagedTableProps<Item> extends Omit<TableProps<Item>, 'items'> {
  list: PagedList<Item>;
  emptyState: ReactNode;
}

export function PagedTable<Item>({
  list,
  emptyState,
  ...tableProps
}: PagedTableProps<Item>): ReactElement {
  const { t } = useTranslation();
  const isFirstPage = list.pageNumber === 1;
  const emptyPage = isFirstPage ? emptyState : <Text variant="secondary">{t('pages.empty')}</Text>;

  return (
    <QueryView query={list.query}>
      {({ items, nextCursor }) => (
        <>
          {items.length > 0 ? <Table {...tableProps} items={items} /> : emptyPage}
          {(!isFirstPage || nextCursor !== null) && (
            <nav aria-label={t('pages.label', { listName: tableProps.label })}>
              <Row justify="end">
                <Text variant="caption">{t('pages.number', { pageNumber: list.pageNumber })}</Text>
                <Button
                  variant="secondary"
                  size="compact"
                  label={t('pages.previous')}
                  isDisabled={isFirstPage}
                  onClick={list.openPreviousPage}
                />
                <Button
                  variant="secondary"
                  size="compact"
                  label={t('pages.next')}
                  isDisabled={!list.hasNextPage}
                  onClick={list.openNextPage}
                />
              </Row>
            </nav>
          )}
        </>
      )}
    </QueryView>
  );
}
