import { Component } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from './Button.js';
import { EmptyState } from './States.js';

/** Trying again builds the screens afresh. The session and the ride live outside them. */
export class ErrorBoundary extends Component {
  state = { crashed: false };

  static getDerivedStateFromError() {
    return { crashed: true };
  }

  componentDidCatch(error) {
    this.props.crashReporter.report(error);
  }

  render() {
    if (!this.state.crashed) return this.props.children;
    return <CrashScreen onRetry={() => this.setState({ crashed: false })} />;
  }
}

function CrashScreen({ onRetry }) {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="error-outline"
      tone="danger"
      title={t('app.crash.title')}
      message={t('app.crash.message')}
    >
      <Button label={t('app.tryAgain')} onPress={onRetry} />
    </EmptyState>
  );
}
