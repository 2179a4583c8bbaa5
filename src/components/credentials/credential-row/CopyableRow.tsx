import Copy from 'lucide-react-native/icons/copy';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CredentialRow } from './CredentialRow';
import { useCopyCredential } from '../../../hooks/credentials/useCopyCredential';
import { IconButton } from '../../ui/icon-button/IconButton';

interface CopyableRowProps {
  field: 'login' | 'server';
  value: string;
}

export function CopyableRow({ field, value }: CopyableRowProps): ReactElement {
  const { t } = useTranslation('credentials');
  const copyCredential = useCopyCredential();
  return (
    <CredentialRow label={t(`${field}.label`)} value={value}>
      <IconButton
        icon={Copy}
        size="md"
        color="accent"
        label={t(`${field}.copy`)}
        onPress={() => void copyCredential(field, value)}
      />
    </CredentialRow>
  );
}
