import { DAY_MS, type EpochMs, type EquitySample } from '@phasecrest/domain';
import { scaleLinear } from 'd3-scale';
import { area, line } from 'd3-shape';

import { formatDate, formatShortDate, formatShortDateTime, formatTimeOfDay } from './dates';
import {
  layOutThresholdLabels,
  THRESHOLD_LABEL_HEIGHT,
  type ChartSize,
  type Coordinates,
  type LabelPosition,
} from './thresholdLabels';
import type { Tone } from '../styles/tokens';

/** Space for a threshold's label at the top and bottom, and for the last point's marker. */
const PLOT_PADDING = {
  top: THRESHOLD_LABEL_HEIGHT + 4,
  right: 6,
  bottom: THRESHOLD_LABEL_HEIGHT + 4,
};

export interface EquityThreshold {
  /** The whole text, such as `Target $108,000`. Unique within a chart. */
  label: string;
  equityCents: number;
  tone: Tone;
}

export type CurvePoint = EquitySample & Coordinates;
export type ThresholdLine = EquityThreshold & LabelPosition & { y: number };

export interface EquityCurveGeometry extends ChartSize {
  points: CurvePoint[];
  firstPoint: CurvePoint;
  lastPoint: CurvePoint;
  /** SVG path data. */
  linePath: string;
  areaPath: string;
  thresholdLines: ThresholdLine[];
  /** Evenly spaced from the left edge to the right edge. */
  timeLabels: string[];
}

function selectTimeAxis(durationMs: number): {
  labelCount: number;
  formatLabel: (time: EpochMs) => string;
} {
  if (durationMs < DAY_MS) return { labelCount: 4, formatLabel: formatTimeOfDay };
  if (durationMs < 4 * DAY_MS) return { labelCount: 3, formatLabel: formatShortDateTime };
  if (durationMs < 365 * DAY_MS) return { labelCount: 4, formatLabel: formatShortDate };
  return { labelCount: 3, formatLabel: formatDate };
}

function createTimeLabels(startTime: EpochMs, endTime: EpochMs): string[] {
  const { labelCount, formatLabel } = selectTimeAxis(endTime - startTime);
  const intervalMs = (endTime - startTime) / (labelCount - 1);
  const labels = Array.from({ length: labelCount }, (_, index) =>
    formatLabel(Math.round(startTime + index * intervalMs)),
  );
  // A range of a minute or two repeats labels.
  return [...new Set(labels)];
}

/** `samples` must be in time order. Returns null when there are none. */
export function calculateEquityCurveGeometry(
  samples: readonly EquitySample[],
  thresholds: readonly EquityThreshold[],
  size: ChartSize,
): EquityCurveGeometry | null {
  const firstSample = samples.at(0);
  const lastSample = samples.at(-1);
  if (!firstSample || !lastSample) return null;

  // d3 maps a domain of one value to the middle of the range, which centres a flat line.
  const equities = [...samples, ...thresholds].map(({ equityCents }) => equityCents);
  const scaleY = scaleLinear(
    [Math.min(...equities), Math.max(...equities)],
    [size.height - PLOT_PADDING.bottom, PLOT_PADDING.top],
  );
  const plotWidth = size.width - PLOT_PADDING.right;
  const scaleX = scaleLinear([firstSample.at, lastSample.at], [0, plotWidth]);
  const isSingleTime = firstSample.at === lastSample.at;

  function createPoint(sample: EquitySample): CurvePoint {
    const x = isSingleTime ? plotWidth : scaleX(sample.at);
    return { ...sample, x, y: scaleY(sample.equityCents) };
  }

  const points = samples.map(createPoint);
  const firstPoint = createPoint(firstSample);
  // A single point is drawn as a level line that ends at it.
  const vertices = isSingleTime ? [{ ...firstPoint, x: 0 }, ...points] : points;
  const coordinates = vertices.map(({ x, y }): [number, number] => [x, y]);
  const lines = thresholds.map((threshold) => ({ ...threshold, y: scaleY(threshold.equityCents) }));

  return {
    ...size,
    points,
    firstPoint,
    lastPoint: createPoint(lastSample),
    linePath: line()(coordinates) ?? '',
    areaPath: area().y0(size.height)(coordinates) ?? '',
    thresholdLines: layOutThresholdLabels(lines, vertices, size),
    timeLabels: createTimeLabels(firstSample.at, lastSample.at),
  };
}

export function findNearestPoint(geometry: EquityCurveGeometry, x: number): CurvePoint {
  return geometry.points.reduce((nearestPoint, point) =>
    Math.abs(point.x - x) <= Math.abs(nearestPoint.x - x) ? point : nearestPoint,
  );
}
