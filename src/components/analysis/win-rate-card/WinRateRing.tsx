import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { formatPercentage } from '../../../formatting/numbers';
import { colors, fontSizes } from '../../../styles/tokens';
import { AppText } from '../../ui/app-text/AppText';

const DIAMETER = 104;
const STROKE_WIDTH = 9;
const CENTER = DIAMETER / 2;
const RADIUS = (DIAMETER - STROKE_WIDTH) / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const CIRCLE_PROPS = { cx: CENTER, cy: CENTER, r: RADIUS, fill: 'none', strokeWidth: STROKE_WIDTH };

export function WinRateRing({ winRatePct }: { winRatePct: number | null }): ReactElement {
  const { t } = useTranslation('analysis');
  const label = t('statistics.winRate');
  const value = formatPercentage(winRatePct);
  const arcLength = (CIRCUMFERENCE * (winRatePct ?? 0)) / 100;

  return (
    <View accessible role="img" aria-label={`${label} ${value}`} style={styles.ring}>
      <Svg width={DIAMETER} height={DIAMETER} style={StyleSheet.absoluteFill}>
        <Circle {...CIRCLE_PROPS} stroke={colors.overlay} />
        {arcLength > 0 && (
          <Circle
            {...CIRCLE_PROPS}
            stroke={colors.profit}
            strokeLinecap="round"
            strokeDasharray={[arcLength, CIRCUMFERENCE]}
            transform={`rotate(-90 ${CENTER} ${CENTER})`}
          />
        )}
      </Svg>
      <AppText variant="figure" allowFontScaling={false} style={styles.value}>
        {value}
      </AppText>
      <AppText variant="caption" color="muted" allowFontScaling={false}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignItems: 'center', justifyContent: 'center', width: DIAMETER, height: DIAMETER },
  value: { fontSize: fontSizes.lg, lineHeight: 24 },
});
