import * as SplashScreen from 'expo-splash-screen';
import { Component, type ReactNode } from 'react';
import { EmptyState } from '@/components/ui';
import { i18n } from '@/lib/i18n';

/** Replaces a tree that threw while rendering, and mounts it afresh on request. */
export class ErrorBoundary extends Component<{ children: ReactNode }, { hasError: boolean }> {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  componentDidCatch() {
    // After an error during startup, the splash screen would cover the message.
    SplashScreen.hide();
  }

  render() {
    if (!this.state.hasError) return this.props.children;
    return (
      <EmptyState
        title={i18n.t('crash.title')}
        message={i18n.t('crash.message')}
        actionLabel={i18n.t('crash.action')}
        onAction={() => this.setState({ hasError: false })}
        sky="rose"
        terrain="stairs"
      />
    );
  }
}
