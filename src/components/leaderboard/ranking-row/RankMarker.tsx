import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatCount } from '../../../formatting/numbers';
import { colors, medalColors, radii } from '../../../styles/tokens';
import { AppText } from '../../ui/app-text/AppText';

const DIAMETER = 30;

export function RankMarker({ rank }: { rank: number }): ReactElement {
  const medalColor = medalColors[rank - 1];
  return (
    <View style={[styles.marker, medalColor && { borderWidth: 2, borderColor: medalColor }]}>
      <AppText
        variant="figure"
        maxFontSizeMultiplier={1.25}
        style={{ color: medalColor ?? colors.textMuted }}
      >
        {formatCount(rank)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  marker: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: DIAMETER,
    height: DIAMETER,
    borderRadius: radii.pill,
  },
});
