import { useNavigation } from '@react-navigation/native';
import React, { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useDisconnectChannelMutation } from '@core/api';
import type { Channel } from '@core/api';
import { useFormatters } from '@core/i18n/useFormatters';
import { BottomSheet, Button, ListItem, Row, SheetScrollView, Tag } from '@shared/components';
import { SPACING } from '@shared/constants';
import { useColors, useConfirmation, useIsLargeText, useToast } from '@shared/hooks';

interface ChannelRowProps {
  channel: Channel;
}

export const ChannelRow: React.FC<ChannelRowProps> = ({ channel }) => {
  const { t } = useTranslation('channels');
  const colors = useColors();
  const navigation = useNavigation();
  const requestConfirmation = useConfirmation();
  const { showApiError } = useToast();
  const { formatDate, formatTimeOrDate } = useFormatters();
  const [disconnectChannel] = useDisconnectChannelMutation();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const isLargeText = useIsLargeText();
  const hasError = channel.status === 'error';

  const handleReconnect = () => {
    setIsSheetVisible(false);
    navigation.navigate('ConnectChannel', { platform: channel.platform, channelId: channel.id });
  };

  const handleTemplatesPress = () => {
    setIsSheetVisible(false);
    navigation.navigate('ChannelTemplates', { channelId: channel.id });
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
      <Row style={hasError && [styles.error, { backgroundColor: colors.errorContainer }]}>
        <View style={styles.fill}>
          <ListItem
            hasChevron={!hasError}
            title={channel.displayName}
            subtitle={
              hasError ? t('expired.since', { time: formatTimeOrDate(channel.errorAt) }) : undefined
            }
            titleColor={hasError ? 'error' : undefined}
            onPress={() => setIsSheetVisible(true)}
            trailing={!hasError && <Tag tone="success" icon="check" label={t('connected')} />}
          />
        </View>
        {hasError && !isLargeText && (
          <Button isCompact label={t('reconnect')} onPress={handleReconnect} />
        )}
      </Row>
      <BottomSheet
        isVisible={isSheetVisible}
        title={channel.displayName}
        subtitle={t('connectedOn', { date: formatDate(channel.connectedAt) })}
        onClose={() => setIsSheetVisible(false)}>
        <SheetScrollView>
          <Button
            variant={hasError ? 'filled' : 'tonal'}
            label={t('reconnect')}
            onPress={handleReconnect}
          />
          {channel.platform !== 'instagram' && (
            <Button variant="tonal" label={t('templates.title')} onPress={handleTemplatesPress} />
          )}
          <Button
            variant="destructiveText"
            label={t('disconnect.confirm')}
            onPress={handleDisconnect}
          />
        </SheetScrollView>
      </BottomSheet>
    </>
  );
};

const styles = StyleSheet.create({
  error: { gap: 0, paddingRight: SPACING.lg },
  fill: { flex: 1 },
});
