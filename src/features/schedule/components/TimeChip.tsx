import React from 'react';

import { useDateTimePicker } from '@features/appointments';
import { Chip } from '@shared/components';

interface TimeChipProps {
  label: string;
  value: string;
  onChange(value: string): void;
}

export const TimeChip: React.FC<TimeChipProps> = ({ label, value, onChange }) => {
  const { picker, openPicker, valueLabel } = useDateTimePicker({
    mode: 'time',
    title: label,
    value,
    onConfirm: onChange,
  });
  return (
    <>
      <Chip
        label={valueLabel}
        accessibilityLabel={`${label}: ${valueLabel}`}
        onPress={openPicker}
      />
      {picker}
    </>
  );
};
