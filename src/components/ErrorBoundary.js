import * as SplashScreen from 'expo-splash-screen';
import { Component } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { Screen } from './Screen';

function CrashScreen({ onRestart }) {
  const { t } = useTranslation();
  return (
    <Screen>
      <EmptyState icon="alert-outline" title={t('crashTitle')} message={t('crashMessage')}>
        <Button label={t('retry')} icon="refresh" onPress={onRestart} />
      </EmptyState>
    </Screen>
  );
}

/** Replaces a tree that threw while rendering with a screen that mounts it again. */
export class ErrorBoundary extends Component {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  componentDidCatch() {
    SplashScreen.hide();
  }

  render() {
    if (!this.state.hasError) return this.props.children;
    return <CrashScreen onRestart={() => this.setState({ hasError: false })} />;
  }
}
