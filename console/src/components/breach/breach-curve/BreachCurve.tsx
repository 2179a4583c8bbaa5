import type { EquitySample } from '@phasecrest/domain';
import { useId, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import styles from './BreachCurve.module.css';
import { calculateEquityCurveGeometry } from '../../../../../src/formatting/equityCurveGeometry';
import { formatMoney } from '../../../../../src/formatting/money';
import { colors } from '../../../../../src/styles/tokens';
import { Row } from '../../ui/layout/Layout';
import { Text } from '../../ui/text/Text';

/** The content width of a card in the side column. The drawing scales to other widths. */
const CHART_SIZE = { width: 366, height: 140 };

interface BreachCurveProps {
  samples: EquitySample[];
  thresholdCents: number;
}

export function BreachCurve({ samples, thresholdCents }: BreachCurveProps): ReactElement | null {
  const { t } = useTranslation('breach', { keyPrefix: 'chart' });
  const gradientId = useId();
  const label = t('threshold', { amount: formatMoney(thresholdCents) });
  const geometry = calculateEquityCurveGeometry(
    samples,
    [{ label, equityCents: thresholdCents, tone: 'warning' }],
    CHART_SIZE,
  );
  if (geometry === null) return null;

  const { width, height, firstPoint, lastPoint } = geometry;
  const summary = t('summary', {
    firstAmount: formatMoney(firstPoint.equityCents),
    lastAmount: formatMoney(lastPoint.equityCents),
  });

  return (
    <div role="img" aria-label={summary}>
      <svg className={styles.plot} viewBox={`0 0 ${width} ${height}`}>
        <linearGradient id={gradientId} x2={0} y2={1}>
          <stop offset={0} stopColor={colors.loss} stopOpacity={0.3} />
          <stop offset={1} stopColor={colors.loss} stopOpacity={0.02} />
        </linearGradient>
        <path d={geometry.areaPath} fill={`url(#${gradientId})`} />
        <path
          d={geometry.linePath}
          fill="none"
          stroke={colors.loss}
          strokeWidth={2}
          strokeLinejoin="round"
        />
        {geometry.thresholdLines.map(({ y, labelTop, labelSide }) => (
          <g key={y}>
            <line x2={width} y1={y} y2={y} stroke={colors.warning} strokeDasharray="4 4" />
            <text
              className={styles.thresholdLabel}
              x={labelSide === 'left' ? 0 : width}
              y={labelTop}
              textAnchor={labelSide === 'left' ? 'start' : 'end'}
              dominantBaseline="hanging"
            >
              {label}
            </text>
          </g>
        ))}
        <circle cx={lastPoint.x} cy={lastPoint.y} r={4} fill={colors.loss} />
      </svg>
      <Row justify={geometry.timeLabels.length === 1 ? 'end' : 'space-between'}>
        {geometry.timeLabels.map((timeLabel) => (
          <Text key={timeLabel} variant="caption">
            {timeLabel}
          </Text>
        ))}
      </Row>
    </div>
  );
}
