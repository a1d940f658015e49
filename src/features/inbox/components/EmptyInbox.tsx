import { useNavigation } from '@react-navigation/native';
import React from 'react';
import { useTranslation } from 'react-i18next';

import { useListChannelsQuery } from '@core/api';
import { useIsOwner } from '@core/session/sessionHooks';
import { ContentPlaceholder } from '@shared/components';

import { ChannelsIllustration } from './ChannelsIllustration';

export const EmptyInbox: React.FC = () => {
  const { t } = useTranslation('inbox');
  const navigation = useNavigation();
  const isOwner = useIsOwner();
  const { data: channels } = useListChannelsQuery();

  if (channels?.items.some(channel => channel.status !== 'disconnected')) {
    return (
      <ContentPlaceholder
        illustration={<ChannelsIllustration />}
        title={t('empty.connectedTitle')}
        message={t('empty.connectedMessage')}
      />
    );
  }
  return (
    <ContentPlaceholder
      illustration={<ChannelsIllustration />}
      title={t('empty.title')}
      message={isOwner ? t('empty.message') : t('empty.askOwner')}
      action={
        isOwner
          ? {
              label: t('empty.connect'),
              icon: 'plus',
              onPress: () => navigation.navigate('Channels'),
            }
          : undefined
      }
    />
  );
};
