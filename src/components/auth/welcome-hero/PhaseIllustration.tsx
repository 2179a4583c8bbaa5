import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Circle, Defs, G, LinearGradient, Path, Stop, Text } from 'react-native-svg';

import { colors, fontFamilies, fontSizes, spacing } from '../../../styles/tokens';

const WIDTH = 390;
const HEIGHT = 170;
const CURVE_PATH =
  'M0 146L22 138L40 143L62 124L76 128L96 110L118 122L136 115L152 120L176 92L190 97L208 76L230 90L248 80L262 85L290 52L302 57L322 34L346 44L366 30L390 22';
const MILESTONES = [
  { phase: 'phase1', x: 96, y: 110, color: colors.accent },
  { phase: 'phase2', x: 208, y: 76, color: colors.accent },
  { phase: 'funded', x: 322, y: 34, color: colors.profit },
] as const;

export function PhaseIllustration(): ReactElement {
  const { t } = useTranslation('account');
  const { width } = useWindowDimensions();

  return (
    <View aria-hidden style={styles.illustration}>
      <Svg viewBox={`0 0 ${WIDTH} ${HEIGHT}`} width={width} height={(width * HEIGHT) / WIDTH}>
        <Defs>
          <LinearGradient id="welcomeArea" x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={colors.accent} stopOpacity={0.34} />
            <Stop offset="1" stopColor={colors.accent} stopOpacity={0} />
          </LinearGradient>
        </Defs>
        <Path d={`${CURVE_PATH}V${HEIGHT}H0Z`} fill="url(#welcomeArea)" />
        <Path
          d={CURVE_PATH}
          fill="none"
          stroke={colors.accent}
          strokeWidth={2}
          strokeLinejoin="round"
        />
        {MILESTONES.map(({ phase, x, y, color }) => (
          <G key={phase}>
            <Circle cx={x} cy={y} r={10} fill={color} fillOpacity={0.18} />
            <Circle cx={x} cy={y} r={4} fill={color} />
            <Text
              x={x}
              y={y - 18}
              textAnchor="middle"
              fill={color}
              fontFamily={fontFamilies.semibold}
              fontSize={fontSizes.xs}
            >
              {t(`phase.${phase}`)}
            </Text>
          </G>
        ))}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  illustration: { marginHorizontal: -spacing.md },
});
