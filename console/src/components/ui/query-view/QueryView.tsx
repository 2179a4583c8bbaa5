import { getRequestErrorCode } from '@phasecrest/domain';
import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../button/Button';
import { ErrorNotice } from '../notice/ErrorNotice';
import { Skeleton } from '../skeleton/Skeleton';

interface QueryViewProps<Data> {
  query: UseQueryResult<Data>;
  skeletonHeight?: number;
  children: (data: Data) => ReactNode;
}

/** After a failed refresh the earlier data stays mounted below the error, so no typed text is lost. */
export function QueryView<Data>({
  query,
  skeletonHeight,
  children,
}: QueryViewProps<Data>): ReactElement {
  const { t } = useTranslation();
  if (query.isPending) return <Skeleton height={skeletonHeight} />;
  return (
    <>
      {query.isError && (
        <ErrorNotice
          code={getRequestErrorCode(query.error)}
          title={t(query.isRefetchError ? 'refreshFailed' : 'loadFailed')}
          actions={
            <Button
              variant="text"
              size="compact"
              label={t('retry')}
              isLoading={query.isFetching}
              onClick={() => void query.refetch()}
            />
          }
        />
      )}
      {query.data !== undefined && children(query.data)}
    </>
  );
}
