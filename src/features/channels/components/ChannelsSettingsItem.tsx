import { useNavigation } from '@react-navigation/native';
import React from 'react';
import { useTranslation } from 'react-i18next';

import { useListChannelsQuery } from '@core/api';
import type { ChannelStatus } from '@core/api';
import { IconTile, ListItem, Tag } from '@shared/components';

export const ChannelsSettingsItem: React.FC = () => {
  const { t } = useTranslation('channels');
  const navigation = useNavigation();
  const { data: channels } = useListChannelsQuery();
  const countChannels = (status: ChannelStatus) =>
    channels?.items.filter(channel => channel.status === status).length ?? 0;
  const errorCount = countChannels('error');
  return (
    <ListItem
      title={t('title')}
      leading={<IconTile icon="link-variant" tone="primary" />}
      value={
        channels && errorCount === 0
          ? t('connectedCount', { count: countChannels('connected') })
          : undefined
      }
      trailing={
        errorCount > 0 && (
          <Tag tone="error" icon="alert-circle" label={t('errorCount', { count: errorCount })} />
        )
      }
      onPress={() => navigation.navigate('Channels')}
    />
  );
};
