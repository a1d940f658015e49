import React, { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { FieldFrame } from './FieldFrame';
import type { FieldFrameProps } from './FieldFrame';
import { Icon } from './Icon';
import { OptionSheet } from './OptionSheet';
import type { Option } from './OptionSheet';
import { PressableSurface } from './PressableSurface';
import { Text } from './Text';

interface SelectFieldProps<Value> extends FieldFrameProps {
  options: Option<Value>[];
  value: Value;
  onChange(value: Value): void;
}

export function SelectField<Value>({
  options,
  value,
  onChange,
  ...frameProps
}: SelectFieldProps<Value>) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = options.find(option => option.value === value);
  const valueLabel = selectedOption?.label ?? t('choose');
  return (
    <>
      <PressableSurface
        aria-label={`${frameProps.label}: ${valueLabel}`}
        onPress={() => setIsOpen(true)}>
        <FieldFrame {...frameProps} trailing={<Icon name="chevron-down" />}>
          <Text
            variant="titleSmall"
            weight="400"
            color={selectedOption ? 'textPrimary' : 'textTertiary'}
            numberOfLines={1}>
            {valueLabel}
          </Text>
        </FieldFrame>
      </PressableSurface>
      <OptionSheet
        isVisible={isOpen}
        title={frameProps.label}
        options={options}
        value={value}
        onSelect={onChange}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
