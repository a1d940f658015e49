import { useNavigation } from '@react-navigation/native';
import React from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useListChannelsQuery } from '@core/api';
import { useAccount, useIsOwner } from '@core/session/sessionHooks';
import { SetupChecklist } from '@features/assistant';
import { ContentPlaceholder } from '@shared/components';
import { SPACING } from '@shared/constants';

import { ChannelsIllustration } from './ChannelsIllustration';

export const EmptyInbox: React.FC = () => {
  const { t } = useTranslation('inbox');
  const navigation = useNavigation();
  const isOwner = useIsOwner();
  const { data: channels } = useListChannelsQuery();
  const hasChannel = channels?.items.some(channel => channel.status !== 'disconnected');
  const scope = useAccount().permissions.viewAllConversations ? 'connected' : 'restricted';
  const connectMessage = isOwner ? t('empty.message') : t('empty.askOwner');

  return (
    <View style={styles.content}>
      <ContentPlaceholder
        illustration={<ChannelsIllustration />}
        title={hasChannel ? t(`empty.${scope}Title`) : t('empty.title')}
        message={hasChannel ? t(`empty.${scope}Message`) : connectMessage}
        action={
          isOwner && !hasChannel
            ? {
                label: t('empty.connect'),
                icon: 'plus',
                onPress: () => navigation.navigate('Channels'),
              }
            : undefined
        }
      />
      {isOwner && <SetupChecklist />}
    </View>
  );
};

const styles = StyleSheet.create({ content: { gap: SPACING.md } });
