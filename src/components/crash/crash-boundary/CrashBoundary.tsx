import { Component, type PropsWithChildren, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ErrorState } from '../../ui/error-state/ErrorState';
import { ScreenContainer } from '../../ui/screen-container/ScreenContainer';

type CrashBoundaryProps = PropsWithChildren<{ onError: (error: Error) => void }>;

interface CrashBoundaryState {
  hasCrashed: boolean;
}

function CrashFallback({ onRetry }: { onRetry: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <ScreenContainer>
      <ErrorState title={t('crash.title')} message={t('crash.message')} onRetry={onRetry} />
    </ScreenContainer>
  );
}

export class CrashBoundary extends Component<CrashBoundaryProps, CrashBoundaryState> {
  override state = { hasCrashed: false };

  static getDerivedStateFromError(): CrashBoundaryState {
    return { hasCrashed: true };
  }

  override componentDidCatch(error: Error): void {
    this.props.onError(error);
  }

  override render(): ReactNode {
    if (!this.state.hasCrashed) return this.props.children;
    return <CrashFallback onRetry={() => this.setState({ hasCrashed: false })} />;
  }
}
