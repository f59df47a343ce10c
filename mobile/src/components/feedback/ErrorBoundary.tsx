import { StatusBar } from 'expo-status-bar';
import { Component, type ReactNode } from 'react';

import { Button } from '../controls/Button';
import { Screen } from '../layout/Screen';
import { EmptyState } from './EmptyState';

/** Shows an error screen in place of a tree that threw; its button remounts the tree. */
export class ErrorBoundary extends Component<{ children: ReactNode }, { hasError: boolean }> {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  render() {
    if (!this.state.hasError) return this.props.children;
    return (
      <Screen>
        <StatusBar style="auto" />
        <EmptyState
          picture="help-buoy"
          title="Creel hit a snag"
          message="Your saved catches and waypoints are still on this phone."
        >
          <Button label="Back to the start" onPress={() => this.setState({ hasError: false })} />
        </EmptyState>
      </Screen>
    );
  }
}
