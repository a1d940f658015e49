import React from 'react';
import { useTranslation } from 'react-i18next';

import { useMembers, useWorkspace } from '@core/session/sessionHooks';
import { useTransferOwnership } from '@features/team';
import {
  Banner,
  ListGroup,
  ListItem,
  MemberAvatar,
  ScreenScrollView,
  SectionHeader,
} from '@shared/components';

import { WorkspaceDataGroup } from './WorkspaceDataGroup';

export const OwnerDeletionOptions: React.FC = () => {
  const { t } = useTranslation('account');
  const { name } = useWorkspace();
  const { confirmTransfer } = useTransferOwnership();
  const successors = useMembers().filter(member => member.active && member.role !== 'owner');
  const hasTeam = successors.length > 0;
  return (
    <ScreenScrollView>
      <Banner
        tone="warning"
        icon="crown-outline"
        title={t('deletion.ownerTitle', { name })}
        message={hasTeam ? t('deletion.ownerMessage') : t('deletion.soleOwnerMessage')}
      />
      {hasTeam && (
        <>
          <SectionHeader title={t('deletion.transferTo')} />
          <ListGroup>
            {successors.map(member => (
              <ListItem
                key={member.id}
                title={member.name}
                leading={<MemberAvatar member={member} size={32} />}
                onPress={() => confirmTransfer(member)}
              />
            ))}
          </ListGroup>
          <SectionHeader title={t('deletion.orClose')} />
        </>
      )}
      <WorkspaceDataGroup />
    </ScreenScrollView>
  );
};
