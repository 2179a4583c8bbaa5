import type { JourneyState } from '@phasecrest/domain';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, iconSizes, radii, tones } from '../../../styles/tokens';
import { APPEARANCE_BY_STATE } from '../journeyAppearance';

const RING_DIAMETER = 36;

interface TimelineMarkerProps {
  state: JourneyState;
  /** Draws the line down to the next marker. */
  hasConnector: boolean;
}

export function TimelineMarker({ state, hasConnector }: TimelineMarkerProps): ReactElement {
  const { icon: Icon, tone } = APPEARANCE_BY_STATE[state];
  const color = tone === 'neutral' ? colors.borderInput : tones[tone].color;
  return (
    <View aria-hidden style={styles.marker}>
      <View style={[styles.ring, { borderColor: color }]}>
        <Icon size={iconSizes.sm} color={color} />
      </View>
      {hasConnector && <View style={[styles.connector, state === 'passed' && styles.passed]} />}
    </View>
  );
}

const styles = StyleSheet.create({
  marker: { alignItems: 'center' },
  ring: {
    alignItems: 'center',
    justifyContent: 'center',
    width: RING_DIAMETER,
    height: RING_DIAMETER,
    borderWidth: 2,
    borderRadius: radii.pill,
  },
  connector: { flex: 1, width: 2, backgroundColor: colors.borderStrong },
  passed: { backgroundColor: colors.profit },
});
