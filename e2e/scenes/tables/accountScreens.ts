import type { AccountRoutes } from '../../../src/shared/types/accountRoutes';
import {
  denyNotifications,
  EMPTY,
  fillField,
  NO_PERMISSION,
  scrollToText,
  WITHOUT_PARAMS,
} from '../steps';
import type { ScreenTable } from '../types';

const email = 'maximiliane.hohenberg@hohenberg-waldenstein.example';
const SIGNED_OUT = { user: 'signedOut', isStatic: true } as const;

export const ACCOUNT_SCREENS: ScreenTable<'Settings' | keyof AccountRoutes> = {
  SignIn: { ...SIGNED_OUT, scenes: { invalid: { steps: ['Sign in'] } } },
  CreateAccount: { ...SIGNED_OUT, scenes: { invalid: { steps: ['Create account'] } } },
  ForgotPassword: { ...SIGNED_OUT, getParams: () => ({ email }) },
  ResetPassword: { ...SIGNED_OUT, getParams: () => ({ email }) },
  LinkGoogle: { ...SIGNED_OUT, getParams: () => ({ email, idToken: '' }) },
  JoinWorkspace: SIGNED_OUT,
  CreateWorkspace: {
    user: 'userWithoutWorkspace',
    isStatic: true,
    scenes: { timeZoneSheet: { steps: [/^Time zone/] } },
  },
  Paywall: {
    user: 'ownerWithoutPlan',
    isStatic: true,
    scenes: { expired: { user: 'expiredOwner' }, noPermission: { user: 'expiredAgent' } },
  },
  Settings: {
    scenes: {
      sample: { user: 'sampleOwner' },
      agent: { user: 'agent' },
      end: { steps: [scrollToText('Delete account')] },
      notificationsDenied: { steps: [denyNotifications, /^Notifications/] },
      languageSheet: { steps: [/^Language/] },
      signOutDialog: { steps: ['Sign out'] },
      discardDialog: { steps: [/^Your profile/, fillField('Your name', 'Maxi'), 'Back'] },
    },
  },
  Subscription: { scenes: { overdue: { user: 'overdueOwner' } } },
  Downgrade: { scenes: { empty: EMPTY } },
  Team: {
    scenes: {
      empty: EMPTY,
      inviteSheet: { steps: [/^wilhelmina/] },
      seatLimitSheet: { user: 'sampleOwner', steps: ['Invite'] },
    },
  },
  InviteMember: { isStatic: true },
  Member: {
    getParams: ({ managerId }) => ({ userId: managerId }),
    scenes: {
      noPermission: NO_PERMISSION,
      transferDialog: { steps: [/owner/] },
      inactive: { getParams: ({ inactiveMemberId }) => ({ userId: inactiveMemberId }) },
      removeDialog: {
        getParams: ({ inactiveMemberId }) => ({ userId: inactiveMemberId }),
        steps: [/^Remove/],
      },
    },
  },
  DeactivateMember: {
    getParams: ({ managerId }) => ({ userId: managerId }),
    scenes: { noPermission: NO_PERMISSION },
  },
  Departments: { scenes: { empty: EMPTY } },
  DepartmentEditor: {
    getParams: ({ departmentId }) => ({ departmentId }),
    scenes: { empty: WITHOUT_PARAMS, deleteDialog: { steps: [/^Delete/] } },
  },
  Profile: { isStatic: true },
  VerifyEmail: { isStatic: true, scenes: { toast: { steps: ['Resend'] } } },
  ChangePassword: { isStatic: true },
  BusinessProfile: { scenes: { countrySheet: { steps: [/^Country/] } } },
  DeleteAccount: {
    isStatic: true,
    scenes: { agent: { user: 'agent' }, deleteDialog: { user: 'agent', steps: [/^Delete/] } },
  },
  DeleteWorkspace: { isStatic: true },
  NotificationSettings: {},
};
