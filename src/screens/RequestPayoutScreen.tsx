import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ResourceScreen } from '../components/connection/resource-screen/ResourceScreen';
import { RequestForm } from '../components/payout/request-form/RequestForm';
import { usePayoutMethods } from '../hooks/payouts/usePayoutMethods';
import { combineResources } from '../hooks/resource';
import { useAccount } from '../hooks/useAccount';
import type { ScreenProps } from '../navigation/routes';
import { showToast } from '../stores/toastStore';

const SKELETON_HEIGHTS = [124, 96, 72, 72];

export function RequestPayoutScreen({
  navigation,
  route,
}: ScreenProps<'RequestPayout'>): ReactElement {
  const { t } = useTranslation('payout', { keyPrefix: 'request' });
  const resource = combineResources(useAccount(route.params.accountId), usePayoutMethods());

  function handleRequested(): void {
    showToast({ title: t('submitted'), message: t('submittedMessage') });
    navigation.popTo('Tabs', { screen: 'Payouts' });
  }

  return (
    <ResourceScreen resource={resource} skeletonHeights={SKELETON_HEIGHTS}>
      {([account, methods]) => (
        <RequestForm
          account={account}
          methods={methods}
          onSelectAccount={(accountId) => navigation.setParams({ accountId })}
          onRequested={handleRequested}
        />
      )}
    </ResourceScreen>
  );
}
