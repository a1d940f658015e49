import React from 'react';
import { StyleSheet, View } from 'react-native';

import type { Platform } from '@core/api';
import { useFormatters } from '@core/i18n/useFormatters';
import { Text } from '@shared/components';
import { SPACING } from '@shared/constants';
import { useColors } from '@shared/hooks';

import type { ThreadItem } from '../hooks/useThread';
import { OutboxMessage } from './OutboxMessage';
import { StoredMessage } from './StoredMessage';

interface ThreadRowProps {
  item: ThreadItem;
  platform: Platform;
  isHighlighted: boolean;
  previousCreatedAt: ThreadItem['createdAt'] | undefined;
}

/** Draws its own day label, because GiftedChat's days follow the phone's time zone. */
export const ThreadRow: React.FC<ThreadRowProps> = ({
  item,
  platform,
  isHighlighted,
  previousCreatedAt,
}) => {
  const colors = useColors();
  const { toWorkspaceTime, formatDay } = useFormatters();
  const isFirstOfDay =
    !previousCreatedAt || !toWorkspaceTime(item.createdAt).isSame(previousCreatedAt, 'day');
  return (
    <View>
      {isFirstOfDay && (
        <Text variant="caption" weight="500" color="textTertiary" align="center" style={styles.day}>
          {formatDay(item.createdAt)}
        </Text>
      )}
      <View
        style={[styles.row, isHighlighted && { backgroundColor: `${colors.searchHighlight}55` }]}>
        {'message' in item ? (
          <StoredMessage message={item.message} platform={platform} />
        ) : (
          <OutboxMessage entry={item.outboxEntry} />
        )}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  row: { paddingHorizontal: SPACING.md, paddingVertical: SPACING.xs },
  day: { marginVertical: SPACING.sm },
});
