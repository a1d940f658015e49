import React from 'react';

import { FieldFrame, PressableSurface, Text } from '@shared/components';
import type { FieldFrameProps } from '@shared/components';

import { useDateTimePicker } from '../hooks/useDateTimePicker';

interface DateTimeFieldProps extends FieldFrameProps {
  mode: 'date' | 'time';
  value: string;
  onChange(value: string): void;
}

export const DateTimeField: React.FC<DateTimeFieldProps> = ({
  mode,
  value,
  onChange,
  ...frameProps
}) => {
  const { picker, openPicker, valueLabel } = useDateTimePicker({
    mode,
    value,
    title: frameProps.label,
    onConfirm: onChange,
  });
  return (
    <>
      <PressableSurface aria-label={`${frameProps.label}: ${valueLabel}`} onPress={openPicker}>
        <FieldFrame {...frameProps}>
          <Text variant="titleSmall" weight="400" numberOfLines={1}>
            {valueLabel}
          </Text>
        </FieldFrame>
      </PressableSurface>
      {picker}
    </>
  );
};
