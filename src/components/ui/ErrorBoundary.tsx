import { Component, ReactNode } from 'react';
import { logError } from '../../utils/logger';
import { ErrorState } from './ErrorState';
import { Screen } from './Screen';
import { ScreenHeader } from './ScreenHeader';

interface ErrorBoundaryProps {
  children: ReactNode;
  hasBackButton?: boolean;
}

export class ErrorBoundary extends Component<ErrorBoundaryProps, { hasError: boolean }> {
  state = { hasError: false };

  static getDerivedStateFromError(): { hasError: boolean } {
    return { hasError: true };
  }

  componentDidCatch(error: Error): void {
    logError('render', error);
  }

  render(): ReactNode {
    if (!this.state.hasError) {
      return this.props.children;
    }
    return (
      <Screen>
        {this.props.hasBackButton && <ScreenHeader />}
        <ErrorState onRetry={() => this.setState({ hasError: false })} />
      </Screen>
    );
  }
}
