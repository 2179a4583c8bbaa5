import type { EquitySample } from '@phasecrest/domain';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector, type PanGesture } from 'react-native-gesture-handler';

import { CurveCursor } from './CurveCursor';
import { CurveDrawing } from './CurveDrawing';
import { formatDateTime } from '../../../formatting/dates';
import {
  calculateEquityCurveGeometry,
  findNearestPoint,
  type EquityThreshold,
} from '../../../formatting/equityCurveGeometry';
import { formatMoney } from '../../../formatting/money';
import { spacing, tones, type Tone } from '../../../styles/tokens';
import { AppText } from '../../ui/app-text/AppText';

const CHART_HEIGHT = 180;

interface EquityCurveProps {
  /** In time order. */
  samples: readonly EquitySample[];
  /** The vertical range includes every threshold, so a distant one flattens the curve. */
  thresholds: readonly EquityThreshold[];
  tone: Tone;
}

/** A vertical movement fails the gesture, which leaves it to the surrounding scroll view. */
function createCursorGesture(setCursorX: (x: number | null) => void): PanGesture {
  return Gesture.Pan()
    .runOnJS(true)
    .withTestId('equity-cursor')
    .activeOffsetX([-6, 6])
    .failOffsetY([-10, 10])
    .onBegin((event) => setCursorX(event.x))
    .onUpdate((event) => setCursorX(event.x))
    .onFinalize(() => setCursorX(null));
}

export function EquityCurve({ samples, thresholds, tone }: EquityCurveProps): ReactElement {
  const { t } = useTranslation('account');
  const [width, setWidth] = useState(0);
  const [cursorX, setCursorX] = useState<number | null>(null);
  const cursorGesture = useMemo(() => createCursorGesture(setCursorX), []);
  const geometry = useMemo(
    () => calculateEquityCurveGeometry(samples, thresholds, { width, height: CHART_HEIGHT }),
    [samples, thresholds, width],
  );

  if (geometry === null) {
    return (
      <View style={[styles.plot, styles.empty]}>
        <AppText color="muted" align="center">
          {t('equityCurve.empty')}
        </AppText>
      </View>
    );
  }

  const { color } = tones[tone];
  const { firstPoint, lastPoint, timeLabels } = geometry;
  const summary = t('equityCurve.summary', {
    firstAmount: formatMoney(firstPoint.equityCents),
    firstTime: formatDateTime(firstPoint.at),
    lastAmount: formatMoney(lastPoint.equityCents),
    lastTime: formatDateTime(lastPoint.at),
  });

  return (
    <View accessible role="img" aria-label={summary} style={styles.chart}>
      <GestureDetector gesture={cursorGesture}>
        <View
          collapsable={false}
          style={styles.plot}
          onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
        >
          <CurveDrawing geometry={geometry} color={color} />
          {cursorX !== null && (
            <CurveCursor
              point={findNearestPoint(geometry, cursorX)}
              color={color}
              chartWidth={width}
            />
          )}
        </View>
      </GestureDetector>
      <View style={[styles.timeAxis, timeLabels.length === 1 && styles.singleLabelAxis]}>
        {timeLabels.map((label) => (
          <AppText key={label} variant="caption" color="muted" allowFontScaling={false}>
            {label}
          </AppText>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { gap: spacing.xxs },
  plot: { height: CHART_HEIGHT },
  empty: { justifyContent: 'center' },
  timeAxis: { flexDirection: 'row', justifyContent: 'space-between' },
  singleLabelAxis: { justifyContent: 'flex-end' },
});
