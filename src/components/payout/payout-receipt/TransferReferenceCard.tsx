import Copy from 'lucide-react-native/icons/copy';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useCopyText } from '../../../hooks/useCopyText';
import { spacing } from '../../../styles/tokens';
import { AppText } from '../../ui/app-text/AppText';
import { Card } from '../../ui/card/Card';
import { IconButton } from '../../ui/icon-button/IconButton';

export function TransferReferenceCard({ reference }: { reference: string }): ReactElement {
  const { t } = useTranslation('payout', { keyPrefix: 'detail' });
  const copyReference = useCopyText(reference, t('referenceCopied'));

  return (
    <Card style={styles.card}>
      <View style={styles.text}>
        <AppText color="secondary">{t('transferReference')}</AppText>
        <AppText variant="figure" selectable>
          {reference}
        </AppText>
      </View>
      <IconButton
        icon={Copy}
        size="md"
        color="accent"
        label={t('copyReference')}
        onPress={() => void copyReference.execute()}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', paddingRight: spacing.xxs },
  text: { flex: 1, gap: spacing.xxs },
});
