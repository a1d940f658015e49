import { useNavigation } from '@react-navigation/native';
import React from 'react';
import { useTranslation } from 'react-i18next';

import { useListDepartmentsQuery } from '@core/api';
import type { Conversation } from '@core/api';
import { useAccount, useMember, useWorkspace } from '@core/session/sessionHooks';
import { Chip, Icon, MemberAvatar, OptionSheet } from '@shared/components';
import { useSheetState } from '@shared/hooks';
import { getFirstName } from '@shared/utils';

import { useUpdateConversation } from '../hooks/useUpdateConversation';
import { AssigneeSheet, canReassign } from './AssigneeSheet';

interface RoutingChipsProps {
  conversation: Conversation;
  hasIcons: boolean;
  hasChevrons: boolean;
}

/** The conversation's assignee and department. */
export const RoutingChips: React.FC<RoutingChipsProps> = ({
  conversation,
  hasIcons,
  hasChevrons,
}) => {
  const { t } = useTranslation('conversation');
  const navigation = useNavigation();
  const { user } = useAccount();
  const assignee = useMember(conversation.assigneeId);
  const departments = useListDepartmentsQuery().data?.items ?? [];
  const { updateConversation } = useUpdateConversation(conversation.id);
  const assigneeSheet = useSheetState();
  const departmentSheet = useSheetState();
  const isDisabled = useWorkspace().planStatus === 'expired' || !canReassign(user, conversation);
  const department = departments.find(({ id }) => id === conversation.departmentId);

  const handleDepartmentSelect = async (departmentId: string) => {
    if (
      (await updateConversation({ departmentId })) &&
      !user.visibleDepartmentIds.includes(departmentId)
    ) {
      navigation.goBack();
    }
  };

  return (
    <>
      <Chip
        hasMenu={hasChevrons}
        label={assignee ? getFirstName(assignee.name) : t('assign')}
        accessibilityLabel={assignee ? t('assignedTo', { name: assignee.name }) : t('assign')}
        leading={hasIcons && <MemberAvatar member={assignee} />}
        isDisabled={isDisabled}
        onPress={assigneeSheet.openSheet}
      />
      {department && (
        <Chip
          hasMenu={hasChevrons}
          label={department.name}
          accessibilityLabel={t('department.label', { name: department.name })}
          leading={hasIcons && <Icon name="account-group-outline" size={17} />}
          isDisabled={isDisabled}
          onPress={departmentSheet.openSheet}
        />
      )}
      <AssigneeSheet {...assigneeSheet.sheetProps} conversation={conversation} />
      <OptionSheet
        {...departmentSheet.sheetProps}
        title={t('department.move')}
        value={conversation.departmentId}
        onSelect={handleDepartmentSelect}
        options={departments.map(({ id, name }) => ({
          value: id,
          label: name,
          description: user.visibleDepartmentIds.includes(id) ? undefined : t('department.hidden'),
        }))}
      />
    </>
  );
};
