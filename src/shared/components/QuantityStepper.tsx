import React from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput } from 'react-native';

import { MIN_TOUCH_TARGET, RADII, SPACING } from '../constants';
import { useColors } from '../hooks';
import { IconButton } from './IconButton';
import { Row } from './Row';

interface QuantityStepperProps {
  value: number;
  maxValue: number;
  onChange(value: number): void;
}

/** A whole number from 1, set with the buttons or typed. */
export const QuantityStepper: React.FC<QuantityStepperProps> = ({ value, maxValue, onChange }) => {
  const { t } = useTranslation();
  const colors = useColors();
  const [isCleared, setIsCleared] = React.useState(false);
  const changeValue = (nextValue: number) => {
    setIsCleared(nextValue === 0);
    onChange(Math.min(Math.max(nextValue, 1), maxValue));
  };
  return (
    <Row style={[styles.stepper, { backgroundColor: colors.surfaceVariant }]}>
      <IconButton
        icon="minus"
        label={t('quantity.decrease')}
        isDisabled={value <= 1}
        onPress={() => changeValue(value - 1)}
      />
      <TextInput
        selectTextOnFocus
        aria-label={t('quantity.label')}
        inputMode="numeric"
        returnKeyType="done"
        hitSlop={SPACING.sm}
        maxFontSizeMultiplier={1.2}
        value={isCleared ? '' : String(value)}
        onChangeText={text => changeValue(Number(text.replace(/\D/g, '')))}
        onBlur={() => setIsCleared(false)}
        style={[styles.input, { color: colors.textPrimary, width: 16 + 12 * String(value).length }]}
      />
      <IconButton
        icon="plus"
        label={t('quantity.increase')}
        onPress={() => changeValue(value + 1)}
      />
    </Row>
  );
};

const styles = StyleSheet.create({
  stepper: { gap: 0, borderRadius: RADII.full },
  input: {
    minHeight: MIN_TOUCH_TARGET,
    padding: 0,
    fontSize: 17,
    fontWeight: '700',
    textAlign: 'center',
  },
});
