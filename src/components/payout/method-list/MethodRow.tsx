import { maskDestination, type PayoutMethod } from '@phasecrest/domain';
import { useNavigation } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../../styles/tokens';
import { IconButton } from '../../ui/icon-button/IconButton';
import { SettingsRow } from '../../ui/settings/SettingsRow';
import { METHOD_ICONS } from '../methodIcons';

interface MethodRowProps {
  method: PayoutMethod;
  onDelete: () => void;
}

export function MethodRow({ method, onDelete }: MethodRowProps): ReactElement {
  const { t } = useTranslation('payout', { keyPrefix: 'methods' });
  const navigation = useNavigation();
  const { id: methodId, kind, label } = method;

  return (
    <SettingsRow
      icon={METHOD_ICONS[kind]}
      title={label}
      description={maskDestination(method)}
      descriptionVariant="monoCaption"
      control={
        <View style={styles.actions}>
          <IconButton
            icon={Pencil}
            size="md"
            color="muted"
            label={t('edit', { label })}
            onPress={() => navigation.navigate('PayoutMethodForm', { methodId })}
          />
          <IconButton
            icon={Trash}
            size="md"
            color="muted"
            label={t('delete', { label })}
            onPress={onDelete}
          />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', marginHorizontal: -spacing.sm },
});
