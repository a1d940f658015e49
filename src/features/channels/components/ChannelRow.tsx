import { useNavigation } from '@react-navigation/native';
import React, { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useDisconnectChannelMutation } from '@core/api';
import type { Channel } from '@core/api';
import { useFormatters } from '@core/i18n/useFormatters';
import { BottomSheet, Button, ListItem, Tag } from '@shared/components';
import { useConfirmation, useToast } from '@shared/hooks';

interface ChannelRowProps {
  channel: Channel;
}

export const ChannelRow: React.FC<ChannelRowProps> = ({ channel }) => {
  const { t } = useTranslation('channels');
  const navigation = useNavigation();
  const requestConfirmation = useConfirmation();
  const { showApiError } = useToast();
  const { formatDate } = useFormatters();
  const [disconnectChannel] = useDisconnectChannelMutation();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const hasError = channel.status === 'error';

  const handleReconnect = () => {
    setIsSheetVisible(false);
    navigation.navigate('ConnectChannel', { channelId: channel.id });
  };

  const handleDisconnect = async () => {
    setIsSheetVisible(false);
    const isConfirmed = await requestConfirmation({
      title: t('disconnect.title', { name: channel.displayName }),
      message: t('disconnect.message'),
      confirmLabel: t('disconnect.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await disconnectChannel({ id: channel.id }).unwrap().catch(showApiError);
    }
  };

  return (
    <>
      <ListItem
        title={channel.displayName}
        subtitle={hasError ? t('expired.message') : undefined}
        onPress={() => setIsSheetVisible(true)}
        trailing={
          hasError ? (
            <Tag tone="error" icon="alert-circle" label={t('expired.tag')} />
          ) : (
            <Tag tone="success" icon="check" label={t('connected')} />
          )
        }
      />
      <BottomSheet
        isVisible={isSheetVisible}
        title={channel.displayName}
        subtitle={t('connectedOn', { date: formatDate(channel.connectedAt) })}
        onClose={() => setIsSheetVisible(false)}>
        <Button
          variant={hasError ? 'filled' : 'tonal'}
          label={t('reconnect')}
          onPress={handleReconnect}
        />
        <Button
          variant="destructiveText"
          label={t('disconnect.confirm')}
          onPress={handleDisconnect}
        />
      </BottomSheet>
    </>
  );
};
