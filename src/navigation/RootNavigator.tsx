import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import type { InitialState } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import React from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { useAppSelector } from '@core/storeHooks';
import { accountScreens } from '@features/account';
import { agendaScreens } from '@features/agenda';
import { assistantScreens } from '@features/assistant';
import { onboardingScreens, signedOutScreens } from '@features/auth';
import { billingScreens } from '@features/billing';
import { catalogScreens } from '@features/catalog';
import { channelScreens } from '@features/channels';
import { conversationScreens } from '@features/conversation';
import { customerScreens } from '@features/customers';
import { notificationScreens } from '@features/notifications';
import { paymentScreens } from '@features/payments';
import { pipelineScreens } from '@features/pipeline';
import { quickReplyScreens } from '@features/quickReplies';
import { quoteScreens } from '@features/quotes';
import { reportScreens } from '@features/reports';
import { spreadsheetScreens } from '@features/spreadsheets';
import { scheduleScreens } from '@features/schedule';
import { teamScreens } from '@features/team';
import { SheetHost } from '@shared/components';
import { useColors, useIsDarkTheme } from '@shared/hooks';
import type { RootRoutes, ScreenRegistry } from '@shared/types/navigation';
import type { RootState } from '@store/types';

import { renderScreenLayout, ScreenErrorBoundary } from './ScreenErrorBoundary';
import { WorkspaceRoot } from './WorkspaceRoot';

interface RootNavigatorProps {
  initialState?: InitialState;
}

const Stack = createNativeStackNavigator<RootRoutes>();

const workspaceScreens: ScreenRegistry = {
  Tabs: WorkspaceRoot,
  ...accountScreens,
  ...agendaScreens,
  ...assistantScreens,
  ...billingScreens,
  ...catalogScreens,
  ...channelScreens,
  ...conversationScreens,
  ...quickReplyScreens,
  ...customerScreens,
  ...notificationScreens,
  ...paymentScreens,
  ...pipelineScreens,
  ...quoteScreens,
  ...reportScreens,
  ...spreadsheetScreens,
  ...scheduleScreens,
  ...teamScreens,
};

/** The first screen of each registry is its initial route. */
function selectScreens({ session }: RootState): ScreenRegistry | null {
  if (session.account) {
    return session.account.workspace ? workspaceScreens : onboardingScreens;
  }
  return session.status === 'restoring' ? null : signedOutScreens;
}

export const RootNavigator: React.FC<RootNavigatorProps> = ({ initialState }) => {
  const screens = useAppSelector(selectScreens);
  const { background } = useColors();
  const baseTheme = useIsDarkTheme() ? DarkTheme : DefaultTheme;
  const animation = useReducedMotion() ? 'fade' : 'default';

  if (!screens) {
    return null;
  }
  return (
    <NavigationContainer
      initialState={initialState}
      theme={{ ...baseTheme, colors: { ...baseTheme.colors, background } }}>
      {/* Sheets render in this host, outside their screen, so it has its own error boundary. */}
      <ScreenErrorBoundary>
        <SheetHost>
          <Stack.Navigator
            screenLayout={renderScreenLayout}
            screenOptions={{ headerShown: false, animation }}>
            {Object.entries(screens).map(([name, component]) => (
              <Stack.Screen
                key={name}
                name={name as keyof RootRoutes}
                component={component as React.FC}
              />
            ))}
          </Stack.Navigator>
        </SheetHost>
      </ScreenErrorBoundary>
    </NavigationContainer>
  );
};
