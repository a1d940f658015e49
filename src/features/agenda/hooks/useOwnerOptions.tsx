import React from 'react';

import { useActiveMembers } from '@core/session/sessionHooks';
import { MemberAvatar } from '@shared/components';
import type { Option } from '@shared/components';

export function useOwnerOptions(): Option<string>[] {
  return useActiveMembers().map(member => ({
    value: member.id,
    label: member.name,
    leading: <MemberAvatar member={member} size={32} />,
  }));
}
