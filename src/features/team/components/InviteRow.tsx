import React, { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Invite } from '@core/api';
import { IconTile, ListItem, Tag } from '@shared/components';

import { InviteSheet } from './InviteSheet';

interface InviteRowProps {
  invite: Invite;
}

export const InviteRow: React.FC<InviteRowProps> = ({ invite }) => {
  const { t } = useTranslation(['team', 'common']);
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  return (
    <>
      <ListItem
        title={invite.email}
        subtitle={invite.isExpired ? t('invite.expired') : t('invite.code', { code: invite.code })}
        leading={
          <IconTile
            icon="email-outline"
            tone={invite.isExpired ? 'neutral' : 'warning'}
            size={40}
          />
        }
        trailing={<Tag tone="neutral" label={t(`common:roles.${invite.role}`)} />}
        onPress={() => setIsSheetVisible(true)}
      />
      <InviteSheet
        invite={invite}
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
};
