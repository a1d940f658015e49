import React from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { ReplyButton } from '@core/api';
import { Text } from '@shared/components';
import { RADII, SPACING } from '@shared/constants';
import { useColors } from '@shared/hooks';

interface OfferedButtonsProps {
  buttons: ReplyButton[];
}

/** The choices that the customer can tap on their phone. For the team they are only a record. */
export const OfferedButtons: React.FC<OfferedButtonsProps> = ({ buttons }) => {
  const { t } = useTranslation('conversation');
  const colors = useColors();
  return (
    <View role="list" aria-label={t('offeredChoices')} style={styles.list}>
      {buttons.map(({ title, payload }) => (
        <View
          key={payload}
          role="listitem"
          style={[styles.choice, { backgroundColor: colors.surface }]}>
          <Text variant="label" weight="600" align="center">
            {title}
          </Text>
        </View>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  list: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  choice: {
    flexGrow: 1,
    paddingHorizontal: SPACING.sm,
    paddingVertical: 6,
    borderRadius: RADII.full,
  },
});
