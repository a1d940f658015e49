import React from 'react';
import { StyleSheet, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import { SPACING } from '../constants';
import type { ColorToken } from '../constants';
import { useIsLargeText } from '../hooks';
import { FlexibleColumn } from './FlexibleColumn';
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

const MIN_TITLE_WIDTH = 104;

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
  const isLargeText = useIsLargeText();
  const content = (
    <Row gap="md" style={styles.row}>
      {leading}
      <Row style={styles.body}>
        <FlexibleColumn
          minWidth={MIN_TITLE_WIDTH}
          style={[styles.titles, Boolean(value) && !subtitle && styles.singleTitle]}>
          <Text
            variant="titleSmall"
            weight="500"
            color={titleColor}
            numberOfLines={isLargeText ? 4 : 2}>
            {title}
          </Text>
          {subtitle ? (
            <Text variant="label" color="textTertiary" numberOfLines={isLargeText ? 6 : 3}>
              {subtitle}
            </Text>
          ) : null}
        </FlexibleColumn>
        {value ? <Text color="textTertiary">{value}</Text> : null}
        {trailing}
      </Row>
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
  body: { flex: 1, flexWrap: 'wrap', columnGap: SPACING.md, rowGap: SPACING.xs },
  titles: { gap: 1 },
  // The value moves below a title that it would otherwise wrap.
  singleTitle: { flexBasis: 'auto' },
  chevron: { marginLeft: -SPACING.sm, marginRight: -SPACING.xs },
});
