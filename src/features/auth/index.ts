import type { ScreenRegistry } from '@shared/types/navigation';

import { CreateAccountScreen } from './screens/CreateAccountScreen';
import { CreateWorkspaceScreen } from './screens/CreateWorkspaceScreen';
import { ForgotPasswordScreen } from './screens/ForgotPasswordScreen';
import { JoinWorkspaceScreen } from './screens/JoinWorkspaceScreen';
import { LinkGoogleScreen } from './screens/LinkGoogleScreen';
import { ResetPasswordScreen } from './screens/ResetPasswordScreen';
import { SignInScreen } from './screens/SignInScreen';

export { EmailCodeField } from './components/EmailCodeField';
export { NewPasswordField } from './components/NewPasswordField';
export { ONBOARDING_STEP_COUNT, OnboardingLayout } from './components/OnboardingLayout';
export { RegionFields } from './components/RegionFields';
export { useDeleteAccount } from './hooks/useDeleteAccount';
export { useSignOut } from './hooks/useSignOut';

export const signedOutScreens: ScreenRegistry = {
  SignIn: SignInScreen,
  CreateAccount: CreateAccountScreen,
  ForgotPassword: ForgotPasswordScreen,
  ResetPassword: ResetPasswordScreen,
  LinkGoogle: LinkGoogleScreen,
  JoinWorkspace: JoinWorkspaceScreen,
};

export const onboardingScreens: ScreenRegistry = {
  CreateWorkspace: CreateWorkspaceScreen,
  JoinWorkspace: JoinWorkspaceScreen,
};
