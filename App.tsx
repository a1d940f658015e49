import type { InitialState } from '@react-navigation/native';
import React, { useEffect, useState } from 'react';
import type { EdgeInsets } from 'react-native-safe-area-context';

import { applyLanguagePreference } from '@core/i18n/languagePreference';
import { AppProviders } from '@core/providers/AppProviders';
import { disconnectRealtime } from '@core/realtime/realtimeThunks';
import type { Services } from '@core/services/types';
import { restoreSession } from '@core/session/sessionThunks';
import { RootNavigator } from '@navigation/RootNavigator';
import { createStore } from '@store/createStore';

interface AppProps {
  services: Services;
  /** Replaces the safe-area insets that the device reports. */
  insets?: EdgeInsets;
  initialNavigationState?: InitialState;
}

export const App: React.FC<AppProps> = ({ services, insets, initialNavigationState }) => {
  const [store] = useState(() => createStore(services));

  useEffect(() => {
    // No screen shows before the session is restored, so none shows in the wrong language.
    applyLanguagePreference(services).finally(() => store.dispatch(restoreSession()));
    return () => store.dispatch(disconnectRealtime());
  }, [services, store]);

  return (
    <AppProviders services={services} store={store} insets={insets}>
      <RootNavigator initialState={initialNavigationState} />
    </AppProviders>
  );
};
