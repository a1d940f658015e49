import React, { useState } from 'react';

import type { DateTimePickerProps } from '@core/services/dateTimePicker';
import { BottomSheet, Button } from '@shared/components';

const INPUT_STYLE = {
  padding: 14,
  border: '1px solid #838B99',
  borderRadius: 14,
  font: '18px system-ui',
};

/** Stands in for the platform's picker with the browser's own input. */
export const PreviewDateTimePicker: React.FC<DateTimePickerProps> = ({
  mode,
  title,
  value,
  onConfirm,
  onCancel,
}) => {
  const [selection, setSelection] = useState(value);
  return (
    <BottomSheet isVisible title={title} onClose={onCancel}>
      {React.createElement('input', {
        type: mode,
        value: selection,
        style: INPUT_STYLE,
        onChange: (event: { target: { value: string } }) => setSelection(event.target.value),
      })}
      <Button label="Done" isDisabled={!selection} onPress={() => onConfirm(selection)} />
    </BottomSheet>
  );
};
