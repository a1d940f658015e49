import React from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Icon, Row, Text } from '@shared/components';
import { RADII, SPACING, TONES } from '@shared/constants';
import { useColors } from '@shared/hooks';

import { BOARD } from '../services/boardGeometry';
import type { DropTarget } from '../services/boardGeometry';

interface OutcomeTargetsProps {
  dropTarget: DropTarget | null;
}

const OUTCOMES = [
  { status: 'won', icon: 'trophy-outline', ...TONES.success },
  { status: 'lost', icon: 'close-circle-outline', ...TONES.error },
] as const;

export const OutcomeTargets: React.FC<OutcomeTargetsProps> = ({ dropTarget }) => {
  const { t } = useTranslation('pipeline');
  const colors = useColors();
  return (
    <Row style={styles.bar}>
      {OUTCOMES.map(({ status, icon, content, container }) => {
        const isActive = dropTarget === status;
        const color = isActive ? 'surface' : content;
        return (
          <Row
            key={status}
            style={[
              styles.target,
              {
                borderColor: colors[content],
                backgroundColor: colors[isActive ? content : container],
              },
            ]}>
            <Icon name={icon} color={color} />
            <Text variant="titleSmall" color={color}>
              {t(`statuses.${status}`)}
            </Text>
          </Row>
        );
      })}
    </Row>
  );
};

const styles = StyleSheet.create({
  bar: {
    height: BOARD.OUTCOME_BAR_HEIGHT,
    alignItems: 'stretch',
    paddingHorizontal: BOARD.MARGIN,
    paddingBottom: SPACING.xl,
  },
  target: {
    flex: 1,
    justifyContent: 'center',
    borderRadius: RADII.banner,
    borderWidth: 1,
    borderStyle: 'dashed',
  },
});
