import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatDateTime } from '../../../formatting/dates';
import type { CurvePoint } from '../../../formatting/equityCurveGeometry';
import { colors, radii, spacing } from '../../../styles/tokens';
import { AppText } from '../../ui/app-text/AppText';
import { MoneyText } from '../../ui/money-text/MoneyText';

const MARKER_SIZE = 12;
const TOOLTIP_WIDTH = 136;
/** The tooltip moves to the bottom when the point's `y` is below this value. */
const TOOLTIP_CLEARANCE = 56;

interface CurveCursorProps {
  point: CurvePoint;
  color: string;
  chartWidth: number;
}

export function CurveCursor({ point, color, chartWidth }: CurveCursorProps): ReactElement {
  const tooltipLeft = Math.max(
    0,
    Math.min(point.x - TOOLTIP_WIDTH / 2, chartWidth - TOOLTIP_WIDTH),
  );
  const tooltipEdge = point.y < TOOLTIP_CLEARANCE ? 'bottom' : 'top';
  return (
    <>
      <View style={[styles.line, { left: point.x }]} />
      <View style={[styles.marker, { left: point.x, top: point.y, backgroundColor: color }]} />
      <View style={[styles.tooltip, { left: tooltipLeft, [tooltipEdge]: 0 }]}>
        <MoneyText cents={point.equityCents} allowFontScaling={false} />
        <AppText variant="caption" color="muted" allowFontScaling={false}>
          {formatDateTime(point.at)}
        </AppText>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  line: { position: 'absolute', top: 0, bottom: 0, width: 1, backgroundColor: colors.borderInput },
  marker: {
    position: 'absolute',
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    margin: -MARKER_SIZE / 2,
    borderWidth: 2,
    borderColor: colors.canvas,
    borderRadius: radii.pill,
  },
  tooltip: {
    position: 'absolute',
    alignItems: 'center',
    width: TOOLTIP_WIDTH,
    paddingVertical: spacing.xxs,
    borderRadius: radii.md,
    backgroundColor: colors.overlay,
  },
});
