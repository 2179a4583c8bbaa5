import type { ReactElement } from 'react';

import { CheckoutFlow } from '../components/checkout/checkout-flow/CheckoutFlow';
import { ResourceScreen } from '../components/connection/resource-screen/ResourceScreen';
import { useOffers } from '../hooks/useOffers';
import type { ScreenProps } from '../navigation/routes';

const SKELETON_HEIGHTS = [64, 152, 152, 152];

export function CheckoutScreen({ navigation, route }: ScreenProps<'Checkout'>): ReactElement {
  const catalog = useOffers();
  const productId = route.params?.productId;

  return (
    <ResourceScreen resource={catalog} skeletonHeights={SKELETON_HEIGHTS}>
      {(offers) => (
        <CheckoutFlow
          key={productId}
          offers={offers}
          initialProductId={productId}
          onOpenDocument={(documentKey) => navigation.navigate('Document', { documentKey })}
          onOpenHome={() => navigation.popTo('Tabs', { screen: 'Home' })}
        />
      )}
    </ResourceScreen>
  );
}
