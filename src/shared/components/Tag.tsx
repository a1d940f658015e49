import React from 'react';
import { StyleSheet } from 'react-native';

import { FONT_SCALE, RADII, SPACING, TONES } from '../constants';
import type { Tone } from '../constants';
import { useColors } from '../hooks';
import { Icon } from './Icon';
import type { IconName } from './Icon';
import { Row } from './Row';
import { Text } from './Text';

interface TagProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

export const Tag: React.FC<TagProps> = ({ label, tone = 'neutral', icon }) => {
  const colors = useColors();
  const { content, container } = TONES[tone];
  return (
    <Row style={[styles.tag, { backgroundColor: colors[container] }]}>
      {icon && <Icon name={icon} size={13} color={content} />}
      <Text
        variant="micro"
        color={content}
        numberOfLines={1}
        maxFontSizeMultiplier={FONT_SCALE.MAX_COMPACT}>
        {label}
      </Text>
    </Row>
  );
};

const styles = StyleSheet.create({
  tag: { minHeight: 20, gap: 3, paddingHorizontal: SPACING.sm, borderRadius: RADII.full },
});
