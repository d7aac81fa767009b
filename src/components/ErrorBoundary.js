import { Component } from 'react';
import { ServicesContext } from '../hooks/useServices.js';
import CrashScreen from './CrashScreen.js';

/** Reports a rendering error and offers to restart its children. */
export default class ErrorBoundary extends Component {
  static contextType = ServicesContext;

  state = { hasCrashed: false };

  static getDerivedStateFromError() {
    return { hasCrashed: true };
  }

  componentDidCatch(error) {
    this.context.crashReporter.recordError(error);
    // A crash in the first render comes before navigation has hidden it.
    this.context.system.hideSplashScreen();
  }

  render() {
    if (!this.state.hasCrashed) return this.props.children;
    return <CrashScreen onRestart={() => this.setState({ hasCrashed: false })} />;
  }
}
