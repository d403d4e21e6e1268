import {Component, type ReactNode} from 'react';

import {RecoveryScreen} from './RecoveryScreen';

interface ErrorBoundaryProps {
  onError: (error: unknown) => void;
  children: ReactNode;
}

/** Shows the recovery screen when rendering throws; restarting remounts the children. */
export class ErrorBoundary extends Component<
  ErrorBoundaryProps,
  {hasFailed: boolean}
> {
  override state = {hasFailed: false};

  static getDerivedStateFromError() {
    return {hasFailed: true};
  }

  override componentDidCatch(error: unknown) {
    this.props.onError(error);
  }

  override render() {
    return this.state.hasFailed ? (
      <RecoveryScreen onRestart={() => this.setState({hasFailed: false})} />
    ) : (
      this.props.children
    );
  }
}
