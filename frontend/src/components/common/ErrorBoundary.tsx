import { Component, type ReactNode } from 'react';

import { LoadingScreen } from '../../screens/auth/LoadingScreen';
import { type ApiError, toApiError } from '../../services/apiError';

interface ErrorBoundaryState {
  error?: ApiError;
}

export class ErrorBoundary extends Component<{ children: ReactNode }, ErrorBoundaryState> {
  override state: ErrorBoundaryState = {};

  static getDerivedStateFromError(cause: unknown): ErrorBoundaryState {
    return { error: toApiError(cause) };
  }

  override render(): ReactNode {
    const { error } = this.state;
    if (!error) return this.props.children;
    return <LoadingScreen error={error} onRetry={() => this.setState({ error: undefined })} />;
  }
}
