import React from 'react';
import { useTranslation } from 'react-i18next';

import { useListMembersQuery } from '@core/api';
import type { User } from '@core/api';
import { useIsOwner } from '@core/session/sessionHooks';
import {
  AppBar,
  ContentPlaceholder,
  NoPermission,
  QueryBoundary,
  ScreenContainer,
} from '@shared/components';

interface MemberScreenFrameProps {
  title: string;
  userId: string;
  children(member: User): React.ReactNode;
}

/** Loads the member whom the owner is managing. */
export const MemberScreenFrame: React.FC<MemberScreenFrameProps> = ({
  title,
  userId,
  children,
}) => {
  const { t } = useTranslation();
  const isOwner = useIsOwner();
  const membersQuery = useListMembersQuery();
  const member = membersQuery.data?.items.find(({ id, isDeleted }) => id === userId && !isDeleted);
  return (
    <ScreenContainer header={<AppBar title={title} />}>
      {isOwner ? (
        <QueryBoundary query={membersQuery}>
          {() =>
            member ? (
              children(member)
            ) : (
              <ContentPlaceholder
                illustration="account-off-outline"
                title={t('notFound')}
                message={t('errors.not_found')}
              />
            )
          }
        </QueryBoundary>
      ) : (
        <NoPermission />
      )}
    </ScreenContainer>
  );
};
