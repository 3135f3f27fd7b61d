import { Component } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from './Button.js';
import { EmptyState } from './EmptyState.js';
import { Screen } from './Screen.js';
import { TextButton } from './TextButton.js';

function ErrorFallback({ onRetry, onBack }) {
  const { t } = useTranslation();
  return (
    <Screen>
      <EmptyState
        icon="alert-circle-outline"
        title={t('common.screenErrorTitle')}
        message={t('common.screenErrorMessage')}
      >
        <Button label={t('common.retry')} onPress={onRetry} />
        {onBack && <TextButton label={t('common.back')} onPress={onBack} />}
      </EmptyState>
    </Screen>
  );
}

/** Contains a render error within one screen, so the tabs and playback keep working. */
export class ErrorBoundary extends Component {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  render() {
    if (!this.state.hasError) return this.props.children;
    return <ErrorFallback onRetry={() => this.setState({ hasError: false })} onBack={this.props.onBack} />;
  }
}
