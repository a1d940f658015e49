import React from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card, PressableSurface, Row, Text } from '@shared/components';
import { SPACING } from '@shared/constants';

import { FIGURE_NAMES } from '../figures.config';
import type { Figure } from '../figures.config';
import { DefinitionButton } from './DefinitionButton';

interface FigureTileProps {
  figure: Figure;
  value: string;
  change: React.ReactNode;
  caption: string;
  onPress(): void;
}

export const FigureTile: React.FC<FigureTileProps> = ({
  figure,
  value,
  change,
  caption,
  onPress,
}) => {
  const { t } = useTranslation('reports');
  const name = t(FIGURE_NAMES[figure]);
  return (
    <Card style={styles.card}>
      <PressableSurface onPress={onPress} style={styles.content}>
        <Text variant="label" weight="600" color="textSecondary">
          {name}
        </Text>
        <Row style={styles.value}>
          <Text variant="headline">{value}</Text>
          {change}
        </Row>
        <Text variant="caption" color="textTertiary" style={styles.caption}>
          {caption}
        </Text>
      </PressableSurface>
      <DefinitionButton name={name} figures={[figure]} style={styles.definition} />
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { flexGrow: 1 },
  content: {
    flexGrow: 1,
    justifyContent: 'space-between',
    gap: SPACING.xs,
    paddingVertical: 14,
    paddingStart: SPACING.lg,
    paddingEnd: SPACING.sm,
  },
  value: { flexWrap: 'wrap', rowGap: 0 },
  caption: { marginEnd: SPACING.xl },
  definition: { position: 'absolute', end: 0, bottom: 0, margin: 0 },
});
