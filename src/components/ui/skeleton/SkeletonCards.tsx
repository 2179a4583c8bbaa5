import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Skeleton } from './Skeleton';
import { spacing } from '../../../styles/tokens';

/** A screen's loading state. `heights` follows the cards that will replace it. */
export function SkeletonCards({ heights }: { heights: readonly number[] }): ReactElement {
  const { t } = useTranslation('ui');
  return (
    <View accessible role="progressbar" aria-busy aria-label={t('loading')} style={styles.stack}>
      {heights.map((height, index) => (
        <Skeleton key={index} height={height} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { gap: spacing.sm },
});
