import { Component } from 'react';
import type { ReactNode } from 'react';
import { FailureScreen } from '@/app/failure-screen';
import type { Services } from '@/lib/services';

interface ErrorBoundaryProps {
  services: Pick<Services, 'activity' | 'logger'>;
  children: ReactNode;
}

interface ErrorBoundaryState {
  hasError: boolean;
}

export class ErrorBoundary extends Component<ErrorBoundaryProps, ErrorBoundaryState> {
  override state: ErrorBoundaryState = { hasError: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasError: true };
  }

  override componentDidCatch(error: unknown): void {
    this.props.services.logger.logError('render', error);
  }

  override render(): ReactNode {
    if (!this.state.hasError) return this.props.children;
    return (
      <FailureScreen
        activity={this.props.services.activity}
        title="Something went wrong"
        message="Your saved calls are safe, and nothing was reset."
        onRetry={() => this.setState({ hasError: false })}
      />
    );
  }
}
