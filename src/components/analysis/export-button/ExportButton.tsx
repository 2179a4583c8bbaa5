import type { PhaseRecord } from '@phasecrest/domain';
import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { useTradeExport } from '../../../hooks/analysis/useTradeExport';
import { colors, MIN_TOUCH_SIZE } from '../../../styles/tokens';
import { IconButton } from '../../ui/icon-button/IconButton';

export function ExportButton({ phaseRecord }: { phaseRecord: PhaseRecord }): ReactElement {
  const { t } = useTranslation('analysis', { keyPrefix: 'export' });
  const { execute, isPending } = useTradeExport(phaseRecord);
  return isPending ? (
    <ActivityIndicator aria-label={t('pending')} color={colors.accent} style={styles.spinner} />
  ) : (
    <IconButton icon={Share} size="md" label={t('action')} onPress={execute} />
  );
}

const styles = StyleSheet.create({
  spinner: { width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE },
});
