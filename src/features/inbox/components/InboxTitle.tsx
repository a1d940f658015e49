import React from 'react';
import { Trans, useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useGetAiActivityQuery, useListChannelsQuery } from '@core/api';
import { useFormatters } from '@core/i18n/useFormatters';
import { useAccount, useWorkspace } from '@core/session/sessionHooks';
import { useAppSelector } from '@core/storeHooks';
import { Icon, LargeHeader, Row, Text } from '@shared/components';
import { useConnection, useCurrentTime } from '@shared/hooks';
import { getFirstName } from '@shared/utils';

import { NewConversationButton } from './NewConversationButton';

interface InboxTitleProps {
  isFirstRun: boolean;
  isCollapsed: boolean;
}

function getDayPeriod(hour: number) {
  if (hour < 5 || hour >= 18) {
    return 'evening';
  }
  return hour < 12 ? 'morning' : 'afternoon';
}

export const InboxTitle: React.FC<InboxTitleProps> = ({ isFirstRun, isCollapsed }) => {
  const { t } = useTranslation('inbox');
  const { toWorkspaceTime, formatDate, formatTimeOrDate } = useFormatters();
  const { isOffline } = useConnection();
  const { user } = useAccount();
  const workspace = useWorkspace();
  const currentTime = useCurrentTime();
  const syncedAt = useAppSelector(state => (isOffline ? state.conversations.syncedAt : null));
  const { data: activity } = useGetAiActivityQuery();

  const hasChannel = useListChannelsQuery().data?.items.some(
    ({ status }) => status !== 'disconnected',
  );

  const renderSubtitle = (text: React.ReactNode, icon?: React.ReactNode) => (
    <Row gap="xs">
      {icon}
      <Text variant="label" color="textSecondary" numberOfLines={1} style={styles.subtitle}>
        {text}
      </Text>
    </Row>
  );

  let subtitle = renderSubtitle(`${workspace.name} · ${formatDate(currentTime, 'dddd D MMMM')}`);
  if (syncedAt) {
    subtitle = renderSubtitle(
      t('lastUpdated', { time: formatTimeOrDate(syncedAt) }),
      <Icon name="history" size={15} />,
    );
  } else if (activity?.replyCount) {
    subtitle = renderSubtitle(
      <Trans
        t={t}
        i18nKey={activity.bookingCount > 0 ? 'activity.repliesAndBookings' : 'activity.replies'}
        values={{
          replies: t('activity.replyCount', { count: activity.replyCount }),
          bookings: t('activity.bookingCount', { count: activity.bookingCount }),
        }}
        components={{ b: <Text variant="label" weight="600" color="textSecondary" /> }}
      />,
      <Icon name="creation" size={15} color="ai" />,
    );
  }

  const greeting = isFirstRun ? 'welcome' : getDayPeriod(toWorkspaceTime(currentTime).hour());
  return (
    <LargeHeader
      title={t(`greeting.${greeting}`, { name: getFirstName(user.name) })}
      subtitle={subtitle}
      trailing={hasChannel && workspace.planStatus !== 'expired' && <NewConversationButton />}
      isCollapsed={isCollapsed}
    />
  );
};

const styles = StyleSheet.create({ subtitle: { flexShrink: 1 } });
