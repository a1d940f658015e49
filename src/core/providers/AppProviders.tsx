import type { Store } from '@reduxjs/toolkit';
import React from 'react';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaInsetsContext, SafeAreaProvider } from 'react-native-safe-area-context';
import type { EdgeInsets } from 'react-native-safe-area-context';
import { Provider as StoreProvider } from 'react-redux';

import { ConfirmationProvider, ToastHost } from '@shared/components';
import { HapticsContext } from '@shared/hooks';

import { i18n } from '../i18n';
import { ServicesContext } from '../services/ServicesContext';
import type { Services } from '../services/types';
import { ConnectionProvider } from './ConnectionProvider';
import { ThemeProvider } from './ThemeProvider';

interface AppProvidersProps extends React.PropsWithChildren {
  services: Services;
  store: Store;
  insets?: EdgeInsets;
}

export const AppProviders: React.FC<AppProvidersProps> = ({
  services,
  store,
  insets,
  children,
}) => {
  const content = (
    <KeyboardProvider>
      <ThemeProvider>
        <ConfirmationProvider>{children}</ConfirmationProvider>
        <ToastHost />
      </ThemeProvider>
    </KeyboardProvider>
  );

  return (
    <GestureHandlerRootView>
      <ServicesContext value={services}>
        <HapticsContext value={services.haptics}>
          <StoreProvider store={store}>
            <ConnectionProvider>
              <I18nextProvider i18n={i18n}>
                <SafeAreaProvider>
                  {insets ? (
                    <SafeAreaInsetsContext value={insets}>{content}</SafeAreaInsetsContext>
                  ) : (
                    content
                  )}
                </SafeAreaProvider>
              </I18nextProvider>
            </ConnectionProvider>
          </StoreProvider>
        </HapticsContext>
      </ServicesContext>
    </GestureHandlerRootView>
  );
};
