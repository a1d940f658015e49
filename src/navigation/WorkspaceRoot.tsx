import React from 'react';

import { usePaywallRedirect } from '@features/billing';
import { useNotificationDisplay, usePushRegistration } from '@features/notifications';

import { TabNavigator } from './TabNavigator';
import { useDeepLinks } from './useDeepLinks';

/** A component of its own, so that these hooks do not re-render the tabs. */
const WorkspaceEffects: React.FC = () => {
  usePaywallRedirect();
  usePushRegistration();
  useNotificationDisplay();
  useDeepLinks();
  return null;
};

/** The bottom screen of the stack, mounted for as long as the user is in a workspace. */
export const WorkspaceRoot: React.FC = () => (
  <>
    <TabNavigator />
    <WorkspaceEffects />
  </>
);
