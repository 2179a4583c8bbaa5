import type { AccountCredentials } from '@phasecrest/domain';
import { useTranslation } from 'react-i18next';

import { copyPassword, copyText } from '../../services/device/clipboard';
import { showToast } from '../../stores/toastStore';

type CopyableField = Exclude<keyof AccountCredentials, 'platform'>;

/** Returns a function that copies `value` and confirms it without showing it. */
export function useCopyCredential(): (field: CopyableField, value: string) => Promise<void> {
  const { t } = useTranslation('credentials');
  return async (field, value) => {
    const isPassword = field === 'password' || field === 'investorPassword';
    await (isPassword ? copyPassword(value) : copyText(value));
    showToast({ tone: 'profit', message: t(`${field}.copied`) });
  };
}
