import Copy from 'lucide-react-native/icons/copy';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { CredentialRow } from './CredentialRow';
import type { PasswordAccess, PasswordField } from '../../../hooks/credentials/usePasswordAccess';
import { colors } from '../../../styles/tokens';
import { IconButton } from '../../ui/icon-button/IconButton';

interface PasswordRowProps {
  field: PasswordField;
  access: PasswordAccess;
}

export function PasswordRow({ field, access }: PasswordRowProps): ReactElement {
  const { t } = useTranslation(['credentials', 'ui']);
  const password = access.revealedPasswords?.[field] ?? null;
  const buttonProps = {
    size: 'md',
    color: 'accent',
    isDisabled: access.pendingField !== null,
  } as const;
  const toggleProps =
    password === null
      ? { icon: Eye, label: t(`${field}.reveal`), onPress: () => access.revealPassword(field) }
      : { icon: EyeOff, label: t(`${field}.hide`), onPress: access.hidePassword };

  return (
    <CredentialRow
      label={t(`${field}.label`)}
      value={password}
      description={t(`${field}.description`)}
    >
      {access.pendingField === field && (
        <ActivityIndicator aria-label={t('ui:loading')} color={colors.accent} />
      )}
      <IconButton {...buttonProps} {...toggleProps} />
      <IconButton
        {...buttonProps}
        icon={Copy}
        label={t(`${field}.copy`)}
        onPress={() => access.copyPassword(field)}
      />
    </CredentialRow>
  );
}
