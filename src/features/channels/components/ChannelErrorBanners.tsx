import { useNavigation } from '@react-navigation/native';
import React from 'react';
import { useTranslation } from 'react-i18next';

import { useListChannelsQuery } from '@core/api';
import { useIsOwner } from '@core/session/sessionHooks';
import { Banner } from '@shared/components';
import { PLATFORMS } from '@shared/constants';

interface ChannelErrorBannersProps {
  /** Limits the banners to this channel, and also reports it if it is disconnected. */
  channelId?: string;
}

export const ChannelErrorBanners: React.FC<ChannelErrorBannersProps> = ({ channelId }) => {
  const { t } = useTranslation('channels');
  const navigation = useNavigation();
  const isOwner = useIsOwner();
  const { data: channels } = useListChannelsQuery();
  return channels?.items
    .filter(({ id, status }) =>
      channelId ? id === channelId && status !== 'connected' : status === 'error',
    )
    .map(({ id, platform, status }) => {
      const cause = status === 'error' ? 'expired' : 'disconnected';
      return (
        <Banner
          key={id}
          tone="warning"
          icon="alert"
          title={t(`${cause}.title`, { platform: PLATFORMS[platform].name })}
          message={isOwner ? t(`${cause}.message`) : t(`${cause}.askOwner`)}
          action={
            isOwner
              ? {
                  label: t('reconnect'),
                  onPress: () => navigation.navigate('ConnectChannel', { platform, channelId: id }),
                }
              : undefined
          }
        />
      );
    });
};
