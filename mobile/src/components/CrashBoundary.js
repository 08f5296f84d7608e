import { Component } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from './ActionButton';
import { ScreenBackground } from './ScreenBackground';
import { EmptyState } from './StateMessage';

export function CrashScreen({ onRetry }) {
  const { t } = useTranslation();
  return (
    <ScreenBackground>
      <EmptyState
        icon="alert-circle-outline"
        tone="error"
        title={t('common.crash.title')}
        description={t('common.crash.description')}
      >
        <ActionButton icon="refresh" label={t('common.retry')} onPress={onRetry} />
      </EmptyState>
    </ScreenBackground>
  );
}

/** Reports a render error to `crashReporter` and offers to mount its children again. */
export class CrashBoundary extends Component {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  componentDidCatch(error) {
    this.props.crashReporter.reportError(error, { operation: 'render' });
  }

  render() {
    if (this.state.hasError) {
      return <CrashScreen onRetry={() => this.setState({ hasError: false })} />;
    }
    return this.props.children;
  }
}
