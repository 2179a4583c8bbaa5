import { HOUR_MS } from '@phasecrest/domain';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { EquityCurve } from './EquityCurve';

const START_TIME = Date.parse('2027-01-08T09:00:00');
const SAMPLES = [1_000_000, 987_650, 1_012_000].map((equityCents, index) => ({
  at: START_TIME + index * HOUR_MS,
  equityCents,
}));
const THRESHOLDS = [{ label: 'Limit $9,500', equityCents: 950_000, tone: 'warning' }];

/** Returns the gesture's callbacks, since `fireGestureHandler` cannot stop in mid-drag. */
function renderCurve() {
  render(<EquityCurve samples={SAMPLES} thresholds={THRESHOLDS} tone="profit" />);
  fireEvent(screen.getByText('Limit $9,500'), 'layout', {
    nativeEvent: { layout: { width: 300 } },
  });
  return getByGestureTestId('equity-cursor').handlers;
}

describe('EquityCurve', () => {
  it('describes the first and last equity to screen readers', () => {
    renderCurve();
    expect(
      screen.getByLabelText(/from \$10,000\.00 on 8 Jan 2027, 09:00 to \$10,120\.00/),
    ).toBeOnTheScreen();
  });

  it('shows the sample nearest to a drag', () => {
    const gesture = renderCurve();
    act(() => gesture.onUpdate({ x: 160 }));
    expect(screen.getByText('$9,876.50')).toBeOnTheScreen();
    expect(screen.getByText('8 Jan 2027, 10:00')).toBeOnTheScreen();
  });

  it('hides the sample when the drag ends', () => {
    const gesture = renderCurve();
    act(() => gesture.onUpdate({ x: 160 }));
    act(() => gesture.onFinalize());
    expect(screen.queryByText('$9,876.50')).toBeNull();
  });

  it('says when there are no samples', () => {
    render(<EquityCurve samples={[]} thresholds={THRESHOLDS} tone="profit" />);
    expect(screen.getByText('No equity history for this period yet')).toBeOnTheScreen();
  });
});
