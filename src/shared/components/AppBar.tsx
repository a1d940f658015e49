import React, { useState } from 'react';
import { StyleSheet } from 'react-native';

import { MIN_TOUCH_TARGET, SPACING } from '../constants';
import { BackButton } from './BackButton';
import { Row } from './Row';
import { Text } from './Text';

interface AppBarProps {
  title: string | React.ReactElement;
  leading?: React.ReactNode;
  trailing?: React.ReactNode;
}

/** The header of a pushed screen. */
export const AppBar: React.FC<AppBarProps> = ({ title, leading = <BackButton />, trailing }) => {
  const [trailingWidth, setTrailingWidth] = useState(MIN_TOUCH_TARGET);
  return (
    <Row style={styles.bar}>
      <Row style={[styles.leadingSide, { flexBasis: trailingWidth }]}>{leading}</Row>
      {typeof title === 'string' ? (
        <Text
          role="heading"
          variant="title"
          numberOfLines={1}

          style={styles.title}>
          {title}
        </Text>
      ) : (
        title
      )}
      <Row style={styles.trailingSide}>
        <Row
          gap="xs"
          onLayout={({ nativeEvent }) => setTrailingWidth(nativeEvent.layout.width)}
          style={styles.actions}>
          {trailing}
        </Row>
      </Row>
    </Row>
  );
};

const styles = StyleSheet.create({
  bar: { minHeight: 52, paddingHorizontal: SPACING.xs },
  // It mirrors the trailing side to center the title, and shrinks before a long title does.
  leadingSide: { flexGrow: 1, flexShrink: 1000, minWidth: MIN_TOUCH_TARGET },
  trailingSide: { flexGrow: 1, justifyContent: 'flex-end' },
  actions: { minWidth: MIN_TOUCH_TARGET },
  title: { flexShrink: 1 },
});
