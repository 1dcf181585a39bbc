import { Component } from 'react';
import ErrorState from '../components/molecules/ErrorState';
import { restartScreen } from '../services/device/restartScreen';

/** Keeps a screen that fails to load or to draw from taking the rest of the app with it. */
export default class ScreenBoundary extends Component {
  state = { error: null };

  static getDerivedStateFromError(error) {
    return { error };
  }

  render() {
    if (!this.state.error) return this.props.children;
    return <ErrorState error={this.state.error} onRetry={() => restartScreen(() => this.setState({ error: null }))} />;
  }
}
