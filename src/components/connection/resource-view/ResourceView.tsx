import SearchX from 'lucide-react-native/icons/search-x';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Resource } from '../../../hooks/resource';
import { useErrorMessage } from '../../../hooks/useErrorMessage';
import { EmptyState } from '../../ui/empty-state/EmptyState';
import { ErrorState } from '../../ui/error-state/ErrorState';

interface ResourceViewProps<Data> {
  resource: Resource<Data>;
  skeleton: ReactNode;
  children: (data: Data) => ReactNode;
}

/** Renders a resource's loading, offline, not-found and error states, or `children` with its data. */
export function ResourceView<Data>({
  resource,
  skeleton,
  children,
}: ResourceViewProps<Data>): ReactNode {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();

  if (resource.status === 'ready') return children(resource.data);
  if (resource.status === 'loading') return skeleton;

  const message = getErrorMessage(resource.error);
  switch (resource.error.code) {
    case 'offline':
      return (
        <EmptyState
          icon={WifiOff}
          tone="warning"
          title={t('connection.noConnection')}
          message={t('connection.loadsWhenOnline')}
        />
      );
    case 'not_found':
      return <EmptyState icon={SearchX} tone="neutral" title={t('notFound')} message={message} />;
    default:
      return <ErrorState message={message} onRetry={resource.retry} />;
  }
}
