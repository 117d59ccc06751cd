import { Component, type ReactNode } from 'react';

import { CrashScreen } from './CrashScreen';

interface ErrorBoundaryProps {
  onError: (error: Error) => void;
  children: ReactNode;
}

export class ErrorBoundary extends Component<ErrorBoundaryProps, { hasCrashed: boolean }> {
  state = { hasCrashed: false };

  static getDerivedStateFromError() {
    return { hasCrashed: true };
  }

  componentDidCatch(error: Error) {
    this.props.onError(error);
  }

  render() {
    if (!this.state.hasCrashed) return this.props.children;
    return <CrashScreen onRestart={() => this.setState({ hasCrashed: false })} />;
  }
}
