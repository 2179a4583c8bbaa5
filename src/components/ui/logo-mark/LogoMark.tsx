import { Image } from 'expo-image';
import type { ReactElement } from 'react';

import logoMark from '../../../../assets/logo-mark.svg';

export function LogoMark({ size = 48 }: { size?: number }): ReactElement {
  return (
    <Image
      source={logoMark}
      accessibilityLabel=""
      contentFit="contain"
      style={{ width: size, height: size }}
    />
  );
}
