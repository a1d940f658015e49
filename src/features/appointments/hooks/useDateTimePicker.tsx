import moment from 'moment-timezone';
import React, { useState } from 'react';

import { TIME_FORMAT } from '@core/services/dateTimePicker';
import type { DateTimePickerProps } from '@core/services/dateTimePicker';
import { useServices } from '@core/services/ServicesContext';

/** The caller renders `picker` and shows `valueLabel` on the control that opens it. */
export function useDateTimePicker({
  onConfirm,
  ...pickerProps
}: Omit<DateTimePickerProps, 'onCancel'>) {
  const { DateTimePicker, locale } = useServices();
  const [isOpen, setIsOpen] = useState(false);
  const { mode, value } = pickerProps;

  const handleConfirm = (nextValue: string) => {
    setIsOpen(false);
    onConfirm(nextValue);
  };

  return {
    picker: isOpen && (
      <DateTimePicker
        {...pickerProps}
        onConfirm={handleConfirm}
        onCancel={() => setIsOpen(false)}
      />
    ),
    openPicker: () => setIsOpen(true),
    valueLabel:
      mode === 'date'
        ? moment.utc(value).format('ddd D MMM YYYY')
        : moment.utc(value, TIME_FORMAT).format(locale.uses24HourClock ? 'HH:mm' : 'h:mm A'),
  };
}
