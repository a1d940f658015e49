import React from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../constants';
import { Row } from './Row';
import { Text } from './Text';

interface LargeHeaderProps {
  title: string;
  subtitle?: React.ReactNode;
  trailing?: React.ReactNode;
  /** From `useCollapsingHeader`. */
  isCollapsed?: boolean;
}

/** The header of a tab's root screen. */
export const LargeHeader: React.FC<LargeHeaderProps> = ({
  title,
  subtitle,
  trailing,
  isCollapsed,
}) => (
  <Row style={[styles.header, isCollapsed && styles.collapsedHeader]}>
    <View style={styles.titles}>
      <Text
        role="heading"
        variant={isCollapsed ? 'title' : 'headline'}
        numberOfLines={1}
        adjustsFontSizeToFit
        minimumFontScale={0.7}>
        {title}
      </Text>
      {!isCollapsed && subtitle}
    </View>
    {trailing}
  </Row>
);

const styles = StyleSheet.create({
  header: { minHeight: 60, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
  collapsedHeader: { minHeight: 48, paddingVertical: 2 },
  titles: { flex: 1 },
});
