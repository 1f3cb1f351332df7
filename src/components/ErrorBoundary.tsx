import { Component, type PropsWithChildren, type ReactNode } from 'react';
import { i18n } from '@i18n/i18n';
import { ErrorState } from './ui/ErrorState';
import { Screen } from './ui/Screen';

interface ErrorBoundaryProps extends PropsWithChildren {
  onError: (error: Error) => void;
}

export class ErrorBoundary extends Component<ErrorBoundaryProps, { hasError: boolean }> {
  state = { hasError: false };

  static getDerivedStateFromError(): { hasError: boolean } {
    return { hasError: true };
  }

  componentDidCatch(error: Error): void {
    this.props.onError(error);
  }

  render(): ReactNode {
    if (!this.state.hasError) {
      return this.props.children;
    }
    return (
      <Screen isCentered>
        <ErrorState
          title={i18n.t('common.crash.title')}
          message={i18n.t('common.crash.message')}
          onRetry={() => this.setState({ hasError: false })}
        />
      </Screen>
    );
  }
}
