import React from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { StyleProp, ViewStyle } from 'react-native';

import { BottomSheet, Icon, PressableSurface, SheetScrollView, Text } from '@shared/components';
import { MIN_TOUCH_TARGET } from '@shared/constants';
import { useSheetState } from '@shared/hooks';

import { FIGURE_NAMES } from '../figures.config';
import type { Figure } from '../figures.config';

interface DefinitionButtonProps {
  name: string;
  figures: Figure[];
  style?: StyleProp<ViewStyle>;
}

export const DefinitionButton: React.FC<DefinitionButtonProps> = ({ name, figures, style }) => {
  const { t } = useTranslation('reports');
  const { openSheet, sheetProps } = useSheetState();
  return (
    <>
      <PressableSurface
        aria-label={t('explain', { name })}
        onPress={() => openSheet()}
        style={[styles.button, style]}>
        <Icon name="information-outline" size={16} color="textTertiary" />
      </PressableSurface>
      <BottomSheet {...sheetProps} title={t('definitions.title')}>
        <SheetScrollView>
          {figures.map(figure => (
            <View key={figure}>
              <Text variant="titleSmall">{t(FIGURE_NAMES[figure])}</Text>
              <Text color="textSecondary">{t(`definitions.${figure}`)}</Text>
            </View>
          ))}
        </SheetScrollView>
      </BottomSheet>
    </>
  );
};

const styles = StyleSheet.create({
  button: {
    width: MIN_TOUCH_TARGET,
    height: MIN_TOUCH_TARGET,
    margin: -14,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
