import { useRef } from 'react';

import { useListMembersQuery } from '../api';
import type { Account, User, Workspace } from '../api';
import { useAppSelector } from '../storeHooks';

const NO_MEMBERS: User[] = [];

/** For signed-in screens. While they unmount after a sign-out, it returns the last account. */
export function useAccount(): Account {
  const account = useAppSelector(state => state.session.account);
  const lastAccount = useRef(account);
  lastAccount.current = account ?? lastAccount.current;
  if (!lastAccount.current) {
    throw new Error('useAccount requires a signed-in session');
  }
  return lastAccount.current;
}

export function useWorkspace(): Workspace {
  const { workspace } = useAccount();
  if (!workspace) {
    throw new Error('useWorkspace requires an account with a workspace');
  }
  return workspace;
}

export function useIsOwner(): boolean {
  return useAccount().user.role === 'owner';
}

/** The workspace's members, inactive ones included; empty until they have loaded. */
export function useMembers(): User[] {
  const { members } = useListMembersQuery(undefined, {
    refetchOnMountOrArgChange: false,
    selectFromResult: ({ data }) => ({ members: data?.items ?? NO_MEMBERS }),
  });
  return members;
}

export function useActiveMembers(): User[] {
  return useMembers().filter(member => member.active);
}

export function useMember(userId: string | null | undefined): User | undefined {
  return useMembers().find(member => member.id === userId);
}
