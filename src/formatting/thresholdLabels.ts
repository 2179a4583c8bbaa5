export const THRESHOLD_LABEL_HEIGHT = 16;
const LINE_GAP = 2;
/** The approximate share of the chart's width that a label covers. */
const LABEL_WIDTH_FRACTION = 0.45;

export interface Coordinates {
  x: number;
  y: number;
}

export interface ChartSize {
  width: number;
  height: number;
}

export interface LabelPosition {
  labelTop: number;
  labelSide: 'left' | 'right';
}

/** Returns the vertical distance from the label's centre to the curve, up to one label height. */
function measureClearance(
  { labelTop, labelSide }: LabelPosition,
  curve: readonly Coordinates[],
  chartWidth: number,
): number {
  const centerY = labelTop + THRESHOLD_LABEL_HEIGHT / 2;
  const labelWidth = chartWidth * LABEL_WIDTH_FRACTION;
  const distances = curve
    .filter(({ x }) => (labelSide === 'left' ? x : chartWidth - x) <= labelWidth)
    .map(({ y }) => Math.abs(y - centerY));
  return Math.min(THRESHOLD_LABEL_HEIGHT, ...distances);
}

/** Returns the position with the most clearance. A tie prefers the earlier top, then the left. */
function selectLabelPosition(
  labelTops: number[],
  curve: readonly Coordinates[],
  chartWidth: number,
): LabelPosition {
  return labelTops
    .flatMap((labelTop): LabelPosition[] => [
      { labelTop, labelSide: 'left' },
      { labelTop, labelSide: 'right' },
    ])
    .reduce((bestPosition, position) =>
      measureClearance(position, curve, chartWidth) >
      measureClearance(bestPosition, curve, chartWidth)
        ? position
        : bestPosition,
    );
}

/** Returns `lines` from top to bottom, each with a label position that overlaps no other label. */
export function layOutThresholdLabels<Line extends { y: number }>(
  lines: readonly Line[],
  curve: readonly Coordinates[],
  size: ChartSize,
): (Line & LabelPosition)[] {
  const sortedLines = [...lines].sort((left, right) => left.y - right.y);
  let minTop = 0;

  return sortedLines.map((line, index) => {
    const topAboveLine = line.y - LINE_GAP - THRESHOLD_LABEL_HEIGHT;
    const topBelowLine = Math.max(minTop, line.y + LINE_GAP);
    // Reserves the height of this label and of the ones that follow it.
    const maxTop = size.height - (sortedLines.length - index) * THRESHOLD_LABEL_HEIGHT;
    const preferredTop = Math.min(maxTop, topAboveLine >= minTop ? topAboveLine : topBelowLine);
    const nextLineY = sortedLines[index + 1]?.y ?? size.height;
    const fitsBelowLine = topBelowLine <= Math.min(maxTop, nextLineY - THRESHOLD_LABEL_HEIGHT);
    const labelTops = fitsBelowLine ? [preferredTop, topBelowLine] : [preferredTop];

    const position = selectLabelPosition(labelTops, curve, size.width);
    minTop = Math.max(position.labelTop + THRESHOLD_LABEL_HEIGHT, line.y);
    return { ...line, ...position };
  });
}
