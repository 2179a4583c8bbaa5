import type { ReactElement } from 'react';

import { ResourceScreen } from '../components/connection/resource-screen/ResourceScreen';
import { MethodForm } from '../components/payout/method-form/MethodForm';
import { usePayoutMethods } from '../hooks/payouts/usePayoutMethods';
import type { ScreenProps } from '../navigation/routes';

const SKELETON_HEIGHTS = [44, 76, 76, 76];

export function PayoutMethodFormScreen({ route }: ScreenProps<'PayoutMethodForm'>): ReactElement {
  const methods = usePayoutMethods();
  const editedMethod = methods.data?.find(({ id }) => id === route.params?.methodId);

  return (
    <ResourceScreen resource={methods} skeletonHeights={SKELETON_HEIGHTS}>
      {(loadedMethods) => <MethodForm methods={loadedMethods} editedMethod={editedMethod} />}
    </ResourceScreen>
  );
}
