import React, { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput } from 'react-native';

import { FONT_SCALE, MIN_TOUCH_TARGET, RADII, SPACING } from '../constants';
import { useColors } from '../hooks';
import { Icon } from './Icon';
import { PressableSurface } from './PressableSurface';
import { Row } from './Row';

interface SearchBarProps {
  value: string;
  placeholder: string;
  onChangeText(text: string): void;
  autoFocus?: boolean;
}

export const SearchBar: React.FC<SearchBarProps> = ({
  value,
  placeholder,
  onChangeText,
  autoFocus,
}) => {
  const { t } = useTranslation();
  const colors = useColors();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <Row
      style={[
        styles.bar,
        {
          backgroundColor: isFocused ? colors.surface : colors.surfaceVariant,
          borderColor: isFocused ? colors.primary : colors.surfaceVariant,
        },
      ]}>
      <Icon name="magnify" color={isFocused ? 'primaryText' : 'textTertiary'} />
      <TextInput
        role="searchbox"
        aria-label={placeholder}
        value={value}
        placeholder={placeholder}
        placeholderTextColor={colors.textTertiary}
        autoFocus={autoFocus}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        maxLength={100}
        maxFontSizeMultiplier={FONT_SCALE.MAX_COMPACT}
        onChangeText={onChangeText}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[styles.input, { color: colors.textPrimary }]}
      />
      {value !== '' && (
        <PressableSurface
          aria-label={t('clearSearch')}
          hitSlop={SPACING.md}
          onPress={() => onChangeText('')}>
          <Icon name="close-circle" size={20} color="textTertiary" />
        </PressableSurface>
      )}
    </Row>
  );
};

const styles = StyleSheet.create({
  bar: {
    minHeight: MIN_TOUCH_TARGET,
    paddingHorizontal: SPACING.md,
    borderRadius: RADII.full,
    borderWidth: 2,
  },
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    marginVertical: -2,
    padding: 0,
    fontSize: 15,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
});
