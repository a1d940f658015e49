import React, { useImperativeHandle, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, TextInput, View } from 'react-native';
import type { TextInputProps } from 'react-native';

import { FONT_SCALE } from '../constants';
import { useColors, useFieldGroup } from '../hooks';
import { FieldFrame } from './FieldFrame';
import type { FieldFrameProps } from './FieldFrame';
import { IconButton } from './IconButton';

export interface TextFieldProps
  extends FieldFrameProps, Omit<TextInputProps, 'style' | 'onBlur' | 'onFocus'> {
  ref?: React.Ref<{ focus(): void }>;
  onBlur?(): void;
}

export const TextField: React.FC<TextFieldProps> = ({
  ref,
  label,
  icon,
  trailing,
  hint,
  errorMessage,
  secureTextEntry,
  onBlur,
  ...inputProps
}) => {
  const { t } = useTranslation();
  const colors = useColors();
  const { inputRef, returnKeyProps } = useFieldGroup();
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);
  const focusInput = () => inputRef.current?.focus();
  useImperativeHandle(ref, () => ({ focus: () => inputRef.current?.focus() }), [inputRef]);

  const handleBlur = () => {
    setIsFocused(false);
    onBlur?.();
  };

  const revealButton = (
    <View style={styles.revealButton}>
      <IconButton
        icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
        label={isRevealed ? t('hide') : t('show')}
        onPress={() => setIsRevealed(!isRevealed)}
      />
    </View>
  );

  return (
    <Pressable accessible={false} tabIndex={-1} onPress={focusInput}>
      <FieldFrame
        label={label}
        icon={icon}
        trailing={secureTextEntry ? revealButton : trailing}
        hint={hint}
        errorMessage={errorMessage}
        isFocused={isFocused}>
        <TextInput
          {...(!inputProps.multiline && returnKeyProps)}
          {...inputProps}
          ref={inputRef}
          aria-label={label}
          accessibilityHint={errorMessage ?? hint}
          maxFontSizeMultiplier={FONT_SCALE.MAX}
          secureTextEntry={secureTextEntry && !isRevealed}
          placeholderTextColor={colors.textTertiary}
          selectionColor={colors.primary}
          onFocus={() => setIsFocused(true)}
          onBlur={handleBlur}
          style={[
            styles.input,
            inputProps.multiline && styles.multilineInput,
            { color: colors.textPrimary },
          ]}
        />
      </FieldFrame>
    </Pressable>
  );
};

const styles = StyleSheet.create({
  input: { minHeight: 24, padding: 0, fontSize: 16, outlineWidth: 0, outlineStyle: 'solid' },
  multilineInput: { minHeight: 66, paddingTop: 2, textAlignVertical: 'top' },
  revealButton: { marginRight: -10 },
});
