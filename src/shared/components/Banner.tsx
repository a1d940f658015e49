import React from 'react';
import { StyleSheet } from 'react-native';

import { RADII, SPACING, TONES } from '../constants';
import type { Tone } from '../constants';
import { useColors } from '../hooks';
import { Button } from './Button';
import { FlexibleColumn } from './FlexibleColumn';
import { Icon } from './Icon';
import type { IconName } from './Icon';
import { Row } from './Row';
import { Text } from './Text';

interface BannerProps {
  tone: Tone;
  icon: IconName;
  /** The cause. */
  title: string;
  /** The consequence. */
  message?: string;
  action?: { label: string; onPress(): void };
}

export const Banner: React.FC<BannerProps> = ({ tone, icon, title, message, action }) => {
  const colors = useColors();
  const { content, container } = TONES[tone];
  return (
    <Row
      role="alert"
      gap="md"
      style={[
        styles.banner,
        { backgroundColor: colors[container], borderColor: `${colors[content]}33` },
      ]}>
      <Icon name={icon} color={content} />
      <Row style={styles.body}>
        <FlexibleColumn minWidth={110}>
          <Text variant="bodySmall" weight="600" color={content}>
            {title}
          </Text>
          {message ? (
            <Text variant="label" color="textSecondary">
              {message}
            </Text>
          ) : null}
        </FlexibleColumn>
        {action && <Button isCompact {...action} />}
      </Row>
    </Row>
  );
};

const styles = StyleSheet.create({
  banner: {
    minHeight: 56,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.banner,
    borderWidth: 1,
  },
  body: { flex: 1, flexWrap: 'wrap' },
});
