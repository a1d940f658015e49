import React from 'react';
import { useTranslation } from 'react-i18next';

import { useSignOut } from '@features/auth';
import { IconTile, ListGroup, ListItem, SectionHeader } from '@shared/components';

export const AccountSection: React.FC = () => {
  const { t } = useTranslation('settings');
  const { confirmSignOut } = useSignOut();
  return (
    <>
      <SectionHeader title={t('you')} />
      <ListGroup>
        <ListItem
          title={t('signOut')}
          leading={<IconTile icon="logout" tone="neutral" />}
          hasChevron={false}
          onPress={confirmSignOut}
        />
      </ListGroup>
    </>
  );
};
