import React from 'react';
import { StyleSheet, View } from 'react-native';

import { FONT_SCALE, MIN_TOUCH_TARGET, RADII, SPACING } from '../constants';
import { useColors } from '../hooks';
import { Divider } from './Divider';
import { PressableSurface } from './PressableSurface';
import { Row } from './Row';
import { Text } from './Text';

interface RecordCardProps {
  leading: React.ReactNode;
  title: string;
  subtitle?: string;
  tag?: React.ReactNode;
  actionLabel: string;
  onPress(): void;
}

/** A quote or a payment link inside a message bubble. */
export const RecordCard: React.FC<RecordCardProps> = ({
  leading,
  title,
  subtitle,
  tag,
  actionLabel,
  onPress,
}) => (
  <PressableSurface
    onPress={onPress}
    style={[styles.card, { backgroundColor: useColors().surface }]}>
    <Row gap="md" style={styles.summary}>
      {leading}
      <View style={styles.titles}>
        <Row gap="xs" style={styles.titleRow}>
          <Text variant="title" maxFontSizeMultiplier={FONT_SCALE.MAX_COMPACT}>
            {title}
          </Text>
          {tag}
        </Row>
        <Text variant="label" color="textSecondary" numberOfLines={1}>
          {subtitle}
        </Text>
      </View>
    </Row>
    <Divider />
    <View style={styles.action}>
      <Text variant="bodySmall" weight="600" color="primaryText">
        {actionLabel}
      </Text>
    </View>
  </PressableSurface>
);

const styles = StyleSheet.create({
  card: { minWidth: 200, borderRadius: RADII.field },
  summary: { padding: 10 },
  titles: { flexGrow: 1, flexShrink: 1 },
  titleRow: { flexWrap: 'wrap', justifyContent: 'space-between', columnGap: SPACING.sm },
  action: { minHeight: MIN_TOUCH_TARGET, alignItems: 'center', justifyContent: 'center' },
});
