import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { iconSizes, radii, tones, type Tone } from '../../../styles/tokens';

const DIMENSIONS = {
  small: { diameter: 40, iconSize: iconSizes.md },
  large: { diameter: 64, iconSize: iconSizes.xl },
};

interface IconDiscProps {
  icon: LucideIcon;
  tone?: Tone;
  size?: keyof typeof DIMENSIONS;
}

export function IconDisc({
  icon: Icon,
  tone = 'accent',
  size = 'small',
}: IconDiscProps): ReactElement {
  const { diameter, iconSize } = DIMENSIONS[size];
  const { color, tint } = tones[tone];
  return (
    <View
      aria-hidden
      style={[styles.disc, { width: diameter, height: diameter, backgroundColor: tint }]}
    >
      <Icon size={iconSize} color={color} />
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
});
