import { useNavigation } from '@react-navigation/native';
import React from 'react';
import { useTranslation } from 'react-i18next';

import { useListChannelsQuery } from '@core/api';
import { useIsOwner } from '@core/session/sessionHooks';
import { Banner } from '@shared/components';
import { PLATFORMS } from '@shared/constants';

export const ChannelErrorBanners: React.FC = () => {
  const { t } = useTranslation('channels');
  const navigation = useNavigation();
  const isOwner = useIsOwner();
  const { data: channels } = useListChannelsQuery();
  return channels?.items
    .filter(channel => channel.status === 'error')
    .map(channel => (
      <Banner
        key={channel.id}
        tone="warning"
        icon="alert"
        title={t('expired.title', { platform: PLATFORMS[channel.platform].name })}
        message={isOwner ? t('expired.message') : t('expired.askOwner')}
        action={
          isOwner
            ? {
                label: t('reconnect'),
                onPress: () => navigation.navigate('ConnectChannel', { channelId: channel.id }),
              }
            : undefined
        }
      />
    ));
};
