import { useNavigation } from '@react-navigation/native';
import React from 'react';
import { useTranslation } from 'react-i18next';

import { AppBar, ContentPlaceholder, ScreenContainer } from '@shared/components';

const ErrorScreen: React.FC<{ onRetry(): void }> = ({ onRetry }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ScreenContainer
      header={<AppBar title="" leading={navigation.canGoBack() ? undefined : <></>} />}>
      <ContentPlaceholder
        illustration="alert-circle-outline"
        tone="error"
        title={t('screenError.title')}
        message={t('screenError.message')}
        action={{ label: t('tryAgain'), onPress: onRetry }}
      />
    </ScreenContainer>
  );
};

/** Confines a rendering error to its screen, so that the outbox and the other screens go on. */
export class ScreenErrorBoundary extends React.Component<
  React.PropsWithChildren,
  { hasError: boolean }
> {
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

/** A navigator's `screenLayout`. */
export const renderScreenLayout = ({ children }: React.PropsWithChildren) => (
  <ScreenErrorBoundary>{children}</ScreenErrorBoundary>
);
