import React from 'react';
import { useTranslation } from 'react-i18next';

import { useListChannelsQuery, useListDepartmentsQuery, useListMembersQuery } from '@core/api';
import { AppBar, FormSkeleton, QueryBoundary, ScreenContainer } from '@shared/components';
import type { ScreenProps } from '@shared/types/navigation';

import { DepartmentForm } from '../components/DepartmentForm';

export const DepartmentEditorScreen: React.FC<ScreenProps<'DepartmentEditor'>> = ({ route }) => {
  const { t } = useTranslation('team');
  const { departmentId } = route.params;
  const queries = [
    useListDepartmentsQuery(),
    useListMembersQuery(),
    useListChannelsQuery(),
  ] as const;
  const [{ data: departments }, { data: members }, { data: channels }] = queries;
  // Saving replaces the department's members and channels, so the form needs all three lists.
  const combinedQuery = {
    data: departments &&
      members &&
      channels && {
        department: departments.items.find(({ id }) => id === departmentId),
        members: members.items,
        channels: channels.items,
      },
    error: queries.find(query => query.error)?.error,
    isFetching: queries.some(query => query.isFetching),
    refetch: () => queries.forEach(query => query.refetch()),
  };
  return (
    <ScreenContainer
      header={
        <AppBar title={departmentId ? t('departments.editTitle') : t('departments.newTitle')} />
      }>
      <QueryBoundary query={combinedQuery} skeleton={<FormSkeleton />}>
        {formProps => <DepartmentForm {...formProps} />}
      </QueryBoundary>
    </ScreenContainer>
  );
};
