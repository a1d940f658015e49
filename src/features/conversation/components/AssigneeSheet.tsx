import React from 'react';
import { useTranslation } from 'react-i18next';

import type { Conversation, User } from '@core/api';
import { useAccount, useMembers } from '@core/session/sessionHooks';
import { MemberAvatar, OptionSheet } from '@shared/components';
import type { SheetProps } from '@shared/hooks';

import { useUpdateConversation } from '../hooks/useUpdateConversation';

interface AssigneeSheetProps extends SheetProps {
  conversation: Conversation;
}

/** An agent cannot reassign or move a colleague's conversation. */
export function canReassign(user: User, { assigneeId }: Conversation): boolean {
  return user.role !== 'agent' || !assigneeId || assigneeId === user.id;
}

export const AssigneeSheet: React.FC<AssigneeSheetProps> = ({ conversation, ...sheetProps }) => {
  const { t } = useTranslation(['conversation', 'common']);
  const { user } = useAccount();
  const { updateConversation } = useUpdateConversation(conversation.id);
  const canAssignOthers = user.role !== 'agent' || conversation.assigneeId === user.id;
  const candidates = useMembers().filter(
    member =>
      member.visibleDepartmentIds.includes(conversation.departmentId) &&
      (canAssignOthers || member.id === user.id),
  );
  const options = [...candidates, undefined].map(member => ({
    value: member?.id ?? null,
    label: member?.name ?? t('common:unassigned'),
    description: member && t(`common:roles.${member.role}`),
    leading: <MemberAvatar member={member} size={36} />,
  }));
  return (
    <OptionSheet
      {...sheetProps}
      title={t('assignTo')}
      options={options}
      value={conversation.assigneeId ?? null}
      onSelect={assigneeId => updateConversation({ assigneeId })}
    />
  );
};
