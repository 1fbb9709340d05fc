import { Component } from 'react';
import { RecoveryScreen } from './RecoveryScreen.js';

/** Turns a crash into a report and a screen from which to start again. */
export class ErrorBoundary extends Component {
  state = { hasCrashed: false };

  static getDerivedStateFromError() {
    return { hasCrashed: true };
  }

  componentDidCatch(error) {
    this.props.onError(error);
  }

  render() {
    return this.state.hasCrashed ? (
      <RecoveryScreen onRestart={() => this.setState({ hasCrashed: false })} />
    ) : (
      this.props.children
    );
  }
}
