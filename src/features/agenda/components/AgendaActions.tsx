import React from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button, Icon, PressableSurface, Row } from '@shared/components';
import { RADII, SHADOWS, SPACING } from '@shared/constants';
import { useColors } from '@shared/hooks';

interface AgendaActionsProps {
  onTodayPress: (() => void) | undefined;
  onAddPress(): void;
}

export const AgendaActions: React.FC<AgendaActionsProps> = ({ onTodayPress, onAddPress }) => {
  const { t } = useTranslation(['agenda', 'common']);
  const colors = useColors();
  return (
    <Row gap="md" style={styles.actions}>
      {onTodayPress && (
        <Button isCompact variant="outlined" label={t('common:today')} onPress={onTodayPress} />
      )}
      <PressableSurface
        aria-label={t('editor.newTitle')}
        onPress={onAddPress}
        style={[styles.addButton, { backgroundColor: colors.primary }]}>
        <Icon name="plus" size={28} color="onPrimary" />
      </PressableSurface>
    </Row>
  );
};

const styles = StyleSheet.create({
  actions: { position: 'absolute', right: SPACING.lg, bottom: SPACING.lg },
  addButton: {
    width: 56,
    height: 56,
    borderRadius: RADII.full,
    alignItems: 'center',
    justifyContent: 'center',
    boxShadow: SHADOWS.button,
  },
});
