import type { ScreenRegistry } from '@shared/types/navigation';

import { CreateAccountScreen } from './screens/CreateAccountScreen';
import { CreateWorkspaceScreen } from './screens/CreateWorkspaceScreen';
import { SignInScreen } from './screens/SignInScreen';

export { useSignOut } from './hooks/useSignOut';

export const signedOutScreens: ScreenRegistry = {
  SignIn: SignInScreen,
  CreateAccount: CreateAccountScreen,
};

export const onboardingScreens: ScreenRegistry = { CreateWorkspace: CreateWorkspaceScreen };
