import type { ScreenRegistry } from '@shared/types/navigation';

import { DeactivateMemberScreen } from './screens/DeactivateMemberScreen';
import { DepartmentEditorScreen } from './screens/DepartmentEditorScreen';
import { DepartmentsScreen } from './screens/DepartmentsScreen';
import { InviteMemberScreen } from './screens/InviteMemberScreen';
import { MemberScreen } from './screens/MemberScreen';
import { TeamScreen } from './screens/TeamScreen';

export { useSeatUsage } from './hooks/useSeatUsage';
export { useTransferOwnership } from './hooks/useTransferOwnership';

export const teamScreens: ScreenRegistry = {
  Team: TeamScreen,
  InviteMember: InviteMemberScreen,
  Member: MemberScreen,
  DeactivateMember: DeactivateMemberScreen,
  Departments: DepartmentsScreen,
  DepartmentEditor: DepartmentEditorScreen,
};
