import React from 'react';
import { StyleSheet, View } from 'react-native';

import { useFormatters } from '@core/i18n/useFormatters';
import { Text } from '@shared/components';
import { SPACING } from '@shared/constants';

import type { ThreadItem } from '../hooks/useThread';
import { OutboxMessage } from './OutboxMessage';
import { StoredMessage } from './StoredMessage';

interface ThreadRowProps {
  item: ThreadItem;
  previousCreatedAt: ThreadItem['createdAt'] | undefined;
}

/** Draws its own day label, because GiftedChat's days follow the phone's time zone. */
export const ThreadRow: React.FC<ThreadRowProps> = ({ item, previousCreatedAt }) => {
  const { toWorkspaceTime, formatDay } = useFormatters();
  const isFirstOfDay =
    !previousCreatedAt || !toWorkspaceTime(item.createdAt).isSame(previousCreatedAt, 'day');
  return (
    <View style={styles.row}>
      {isFirstOfDay && (
        <Text variant="caption" weight="500" color="textTertiary" align="center" style={styles.day}>
          {formatDay(item.createdAt)}
        </Text>
      )}
      {'message' in item ? (
        <StoredMessage message={item.message} />
      ) : (
        <OutboxMessage entry={item.outboxEntry} />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  row: { paddingHorizontal: SPACING.md, paddingBottom: SPACING.sm },
  day: { marginVertical: SPACING.md },
});
