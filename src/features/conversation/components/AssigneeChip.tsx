import React, { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Conversation } from '@core/api';
import { useAccount, useMembers, useWorkspace } from '@core/session/sessionHooks';
import { Chip, MemberAvatar, OptionSheet } from '@shared/components';
import { getFirstName } from '@shared/utils';

import { useUpdateConversation } from '../hooks/useUpdateConversation';

interface AssigneeChipProps {
  conversation: Conversation;
}

export const AssigneeChip: React.FC<AssigneeChipProps> = ({ conversation }) => {
  const { t } = useTranslation(['conversation', 'common']);
  const { user } = useAccount();
  const { planStatus } = useWorkspace();
  const members = useMembers();
  const { updateConversation } = useUpdateConversation(conversation.id);
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  const assignee = members.find(member => member.id === conversation.assigneeId);
  const canAssignOthers = user.role !== 'agent' || conversation.assigneeId === user.id;
  const candidates = members.filter(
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
    <>
      <Chip
        hasMenu
        label={assignee ? getFirstName(assignee.name) : t('assign')}
        accessibilityLabel={assignee ? t('assignedTo', { name: assignee.name }) : t('assign')}
        leading={<MemberAvatar member={assignee} />}
        isDisabled={planStatus === 'expired' || (assignee && !canAssignOthers)}
        onPress={() => setIsSheetVisible(true)}
      />
      <OptionSheet
        isVisible={isSheetVisible}
        title={t('assignTo')}
        options={options}
        value={conversation.assigneeId ?? null}
        onSelect={assigneeId => updateConversation({ assigneeId })}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
};
