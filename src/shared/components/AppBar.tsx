import React from 'react';
import { StyleSheet } from 'react-native';

import { FONT_SCALE, MIN_TOUCH_TARGET, SPACING } from '../constants';
import { BackButton } from './BackButton';
import { Row } from './Row';
import { Text } from './Text';

interface AppBarProps {
  title: string | React.ReactElement;
  leading?: React.ReactNode;
  trailing?: React.ReactNode;
}

/** The header of a pushed screen. */
export const AppBar: React.FC<AppBarProps> = ({ title, leading = <BackButton />, trailing }) => (
  <Row style={styles.bar}>
    <Row style={styles.side}>{leading}</Row>
    {typeof title === 'string' ? (
      <Text
        role="heading"
        variant="title"
        numberOfLines={1}
        maxFontSizeMultiplier={FONT_SCALE.MAX_COMPACT}
        style={styles.title}>
        {title}
      </Text>
    ) : (
      title
    )}
    <Row gap="xs" style={[styles.side, styles.trailingSide]}>
      {trailing}
    </Row>
  </Row>
);

const styles = StyleSheet.create({
  bar: { minHeight: 52, paddingHorizontal: SPACING.xs },
  side: { flex: 1, minWidth: 2 * MIN_TOUCH_TARGET - SPACING.lg },
  trailingSide: { justifyContent: 'flex-end' },
  title: { flexShrink: 1 },
});
