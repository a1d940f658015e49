import { useNavigation } from '@react-navigation/native';
import React from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Channel, Platform } from '@core/api';
import { useWorkspace } from '@core/session/sessionHooks';
import {
  Button,
  Icon,
  ListGroup,
  ListItem,
  PlatformIcon,
  ProgressSegments,
  Row,
  Text,
} from '@shared/components';
import { PLATFORMS, SPACING } from '@shared/constants';

import { ChannelRow } from './ChannelRow';

interface PlatformCardProps {
  platform: Platform;
  channels: Channel[];
}

export const PlatformCard: React.FC<PlatformCardProps> = ({ platform, channels }) => {
  const { t } = useTranslation('channels');
  const navigation = useNavigation();
  const { planSeats, planStatus } = useWorkspace();
  const usedChannels = channels.filter(
    channel => channel.platform === platform && channel.status !== 'disconnected',
  );
  const hasPlan = planStatus !== 'expired';

  return (
    <ListGroup dividerInset={SPACING.lg}>
      <Row gap="md" style={styles.header}>
        <PlatformIcon platform={platform} />
        <Text variant="title" style={styles.name}>
          {PLATFORMS[platform].name}
        </Text>
        {planSeats > 0 && (
          <Row>
            <ProgressSegments
              filledCount={usedChannels.length}
              totalCount={planSeats}
              style={{ width: Math.min(18 * planSeats, 64) }}
            />
            <Text variant="label" color="textSecondary">
              {t('usage', { used: usedChannels.length, limit: planSeats })}
            </Text>
          </Row>
        )}
      </Row>
      {usedChannels.map(channel => (
        <ChannelRow key={channel.id} channel={channel} />
      ))}
      {hasPlan && usedChannels.length < planSeats ? (
        <ListItem
          title={t(
            `platforms.${platform}.${usedChannels.length === 0 ? 'connectFirst' : 'connectAnother'}`,
          )}
          titleColor="primaryText"
          leading={<Icon name="plus" color="primaryText" />}
          hasChevron={false}
          onPress={() => navigation.navigate('ConnectChannel', { platform })}
        />
      ) : (
        <ListItem
          title={hasPlan ? t('limitReached') : t('planRequired')}
          titleColor="textSecondary"
          leading={<Icon name="lock-outline" />}
          trailing={
            <Button
              isCompact
              variant="tonal"
              label={t('seePlans')}
              onPress={() => navigation.navigate('Subscription')}
            />
          }
        />
      )}
    </ListGroup>
  );
};

const styles = StyleSheet.create({
  header: {
    flexWrap: 'wrap',
    alignContent: 'center',
    rowGap: 0,
    paddingVertical: SPACING.sm,
    minHeight: 60,
    paddingHorizontal: SPACING.lg,
  },
  name: { flexGrow: 1 },
});
