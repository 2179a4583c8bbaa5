import type { RequestErrorCode } from '@phasecrest/domain';
import { useTranslation } from 'react-i18next';

/** Returns a function that gives the operator's text for an error code. */
export function useErrorText(): (code: RequestErrorCode) => string {
  const { t } = useTranslation('errors');
  return (code) => t(code, { defaultValue: t('unknown') });
}
