import { useNavigation } from '@react-navigation/native';
import React from 'react';
import { useTranslation } from 'react-i18next';

import { useListDepartmentsQuery } from '@core/api';
import type { User } from '@core/api';
import { useAccount } from '@core/session/sessionHooks';
import { ListItem, MemberAvatar, Tag } from '@shared/components';

interface MemberRowProps {
  member: User;
}

export const MemberRow: React.FC<MemberRowProps> = ({ member }) => {
  const { t } = useTranslation(['team', 'common']);
  const navigation = useNavigation();
  const { user } = useAccount();
  const departments = useListDepartmentsQuery().data?.items;
  const departmentNames =
    member.departmentIds.length === 0
      ? t('noDepartment')
      : departments
          ?.filter(({ id }) => member.departmentIds.includes(id))
          .map(({ name }) => name)
          .join(', ');
  return (
    <ListItem
      title={member.id === user.id ? t('you', { name: member.name }) : member.name}
      subtitle={member.role === 'owner' ? t('allDepartments') : departmentNames}
      leading={<MemberAvatar member={member} size={40} />}
      trailing={
        <Tag
          tone={member.role === 'owner' ? 'primary' : 'neutral'}
          label={t(`common:roles.${member.role}`)}
        />
      }
      onPress={
        user.role === 'owner'
          ? () => navigation.navigate('Member', { userId: member.id })
          : undefined
      }
    />
  );
};
