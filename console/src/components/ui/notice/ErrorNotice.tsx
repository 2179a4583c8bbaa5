import type { RequestErrorCode } from '@phasecrest/domain';
import type { ReactElement, ReactNode } from 'react';

import { Notice } from './Notice';
import { useErrorText } from '../../../hooks/useErrorText';

interface ErrorNoticeProps {
  code: RequestErrorCode | null;
  title?: string;
  actions?: ReactNode;
}

export function ErrorNotice({ code, ...noticeProps }: ErrorNoticeProps): ReactElement | null {
  const getErrorText = useErrorText();
  if (code === null) return null;
  return <Notice {...noticeProps} tone="loss" message={getErrorText(code)} />;
}
