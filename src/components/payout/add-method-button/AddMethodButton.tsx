import { MAX_PAYOUT_METHODS } from '@phasecrest/domain';
import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../ui/button/Button';

interface AddMethodButtonProps {
  methodCount: number;
  variant: 'primary' | 'secondary' | 'text';
}

export function AddMethodButton({ methodCount, variant }: AddMethodButtonProps): ReactElement {
  const { t } = useTranslation('payout', { keyPrefix: 'methods' });
  const navigation = useNavigation();
  const isLimitReached = methodCount >= MAX_PAYOUT_METHODS;

  return (
    <Button
      variant={variant}
      icon={Plus}
      label={t('add')}
      disabledReason={isLimitReached ? t('limitReached', { count: MAX_PAYOUT_METHODS }) : null}
      onPress={() => navigation.navigate('PayoutMethodForm')}
    />
  );
}
