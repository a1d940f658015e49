import type { ScreenRegistry } from '@shared/types/navigation';

import { BusinessProfileScreen } from './screens/BusinessProfileScreen';
import { ChangePasswordScreen } from './screens/ChangePasswordScreen';
import { DeleteAccountScreen } from './screens/DeleteAccountScreen';
import { DeleteWorkspaceScreen } from './screens/DeleteWorkspaceScreen';
import { ProfileScreen } from './screens/ProfileScreen';
import { VerifyEmailScreen } from './screens/VerifyEmailScreen';

export const accountScreens: ScreenRegistry = {
  Profile: ProfileScreen,
  VerifyEmail: VerifyEmailScreen,
  ChangePassword: ChangePasswordScreen,
  BusinessProfile: BusinessProfileScreen,
  DeleteAccount: DeleteAccountScreen,
  DeleteWorkspace: DeleteWorkspaceScreen,
};
