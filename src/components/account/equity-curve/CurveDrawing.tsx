import { memo, useId, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Circle, Defs, Line, LinearGradient, Path, Stop } from 'react-native-svg';

import type { EquityCurveGeometry } from '../../../formatting/equityCurveGeometry';
import { THRESHOLD_LABEL_HEIGHT } from '../../../formatting/thresholdLabels';
import { colors, radii, spacing, tones } from '../../../styles/tokens';
import { AppText } from '../../ui/app-text/AppText';

interface CurveDrawingProps {
  geometry: EquityCurveGeometry;
  color: string;
}

/** Memoized, so that a drag re-renders only the cursor. */
export const CurveDrawing = memo(function CurveDrawing({
  geometry,
  color,
}: CurveDrawingProps): ReactElement {
  const gradientId = useId();
  const { width, height, areaPath, linePath, lastPoint, thresholdLines } = geometry;
  return (
    <>
      <Svg width={width} height={height}>
        <Defs>
          <LinearGradient id={gradientId} x1={0} y1={0} x2={0} y2={1}>
            <Stop offset={0} stopColor={color} stopOpacity={0.3} />
            <Stop offset={1} stopColor={color} stopOpacity={0.02} />
          </LinearGradient>
        </Defs>
        <Path d={areaPath} fill={`url(#${gradientId})`} />
        {thresholdLines.map(({ label, tone, y }) => (
          <Line
            key={label}
            x1={0}
            x2={width}
            y1={y}
            y2={y}
            stroke={tones[tone].color}
            strokeDasharray="4 4"
          />
        ))}
      </Svg>
      {thresholdLines.map(({ label, tone, labelTop, labelSide }) => (
        <AppText
          key={label}
          variant="caption"
          allowFontScaling={false}
          numberOfLines={1}
          style={[styles.label, { top: labelTop, [labelSide]: 0, color: tones[tone].color }]}
        >
          {label}
        </AppText>
      ))}
      {/* Drawn last, so that no label hides the lowest equity. */}
      <Svg width={width} height={height} style={StyleSheet.absoluteFill}>
        <Path d={linePath} fill="none" stroke={color} strokeWidth={2} strokeLinejoin="round" />
        <Circle cx={lastPoint.x} cy={lastPoint.y} r={4} fill={color} />
      </Svg>
    </>
  );
});

const styles = StyleSheet.create({
  label: {
    position: 'absolute',
    lineHeight: THRESHOLD_LABEL_HEIGHT,
    paddingHorizontal: spacing.xxs,
    borderRadius: radii.xs,
    // 80% opaque, which keeps the text's contrast on the area's fill.
    backgroundColor: `${colors.canvas}CC`,
  },
});
