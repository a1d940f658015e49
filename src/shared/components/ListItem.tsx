import React from 'react';
import { StyleSheet, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import { SPACING } from '../constants';
import type { ColorToken } from '../constants';
import { Icon } from './Icon';
import { Row } from './Row';
import { Text } from './Text';

interface ListItemProps {
  title: string;
  titleColor?: ColorToken;
  subtitle?: string;
  /** Short text at the end of the row. */
  value?: string;
  leading?: React.ReactNode;
  trailing?: React.ReactNode;
  onPress?(): void;
  /** True by default for a pressable row. */
  hasChevron?: boolean;
}

export const ListItem: React.FC<ListItemProps> = ({
  title,
  titleColor,
  subtitle,
  value,
  leading,
  trailing,
  onPress,
  hasChevron = onPress !== undefined,
}) => {
  const content = (
    <Row gap="md" style={styles.row}>
      {leading}
      <View style={styles.titles}>
        <Text variant="titleSmall" weight="500" color={titleColor} numberOfLines={2}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="label" color="textTertiary" numberOfLines={3}>
            {subtitle}
          </Text>
        ) : null}
      </View>
      {value ? (
        <Text color="textTertiary" numberOfLines={1} style={styles.value}>
          {value}
        </Text>
      ) : null}
      {trailing}
      {hasChevron && (
        <View style={styles.chevron}>
          <Icon name="chevron-right" color="outline" />
        </View>
      )}
    </Row>
  );
  return onPress ? (
    <TouchableRipple role="button" onPress={() => onPress()}>
      {content}
    </TouchableRipple>
  ) : (
    content
  );
};

const styles = StyleSheet.create({
  row: { minHeight: 48, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
  titles: { flex: 1, gap: 1 },
  value: { maxWidth: '50%' },
  chevron: { marginLeft: -SPACING.sm, marginRight: -SPACING.xs },
});
