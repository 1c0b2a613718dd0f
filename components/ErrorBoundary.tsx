import { Component, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from './EmptyState';
import { Screen, ScreenScrollView } from './Screen';

function ErrorScreen({ onRetry }: { onRetry: () => void }) {
  const { t } = useTranslation();
  return (
    <Screen>
      <ScreenScrollView>
        <EmptyState
          icon="warning"
          color="orange"
          title={t('common.crash.title')}
          message={t('common.crash.message')}
          action={{ label: t('common.retry'), onPress: onRetry }}
        />
      </ScreenScrollView>
    </Screen>
  );
}

/** Replaces a tree that failed to render with a retry, which mounts it again. */
export class ErrorBoundary extends Component<{ children: ReactNode }, { hasError: boolean }> {
  override state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  override render() {
    return this.state.hasError ? (
      <ErrorScreen onRetry={() => this.setState({ hasError: false })} />
    ) : (
      this.props.children
    );
  }
}
