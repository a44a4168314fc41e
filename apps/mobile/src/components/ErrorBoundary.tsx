import { Component, type ReactNode } from 'react';

import { RenderFailure } from './RenderFailure';

type Props = { children: ReactNode };
type State = { hasError: boolean };

/** An uncaught render error would terminate a release build, and with it a running recording. */
export class ErrorBoundary extends Component<Props, State> {
  state: State = { hasError: false };

  static getDerivedStateFromError(): State {
    return { hasError: true };
  }

  render(): ReactNode {
    if (!this.state.hasError) return this.props.children;
    return <RenderFailure onRetry={() => this.setState({ hasError: false })} />;
  }
}
