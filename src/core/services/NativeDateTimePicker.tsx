import PlatformPicker from '@react-native-community/datetimepicker';
import moment from 'moment-timezone';
import React, { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';

import { BottomSheet, Button } from '@shared/components';

import { DATE_FORMAT, TIME_FORMAT } from './dateTimePicker';
import type { DateTimePickerProps } from './dateTimePicker';

/** Runs the platform's picker in UTC, so that the phone's time zone cannot shift the value. */
export const NativeDateTimePicker: React.FC<DateTimePickerProps> = ({
  mode,
  title,
  value,
  onConfirm,
  onCancel,
}) => {
  const { t } = useTranslation();
  const format = mode === 'date' ? DATE_FORMAT : TIME_FORMAT;
  const [selection, setSelection] = useState(() => moment.utc(value, format).toDate());
  const confirmDate = (date: Date) => onConfirm(moment.utc(date).format(format));

  // Android reopens its dialog whenever a callback changes, so the element is created once.
  const [androidDialog] = useState(() => (
    <PlatformPicker
      mode={mode}
      value={selection}
      timeZoneName="UTC"
      onValueChange={(_event, date) => confirmDate(date)}
      onDismiss={onCancel}
    />
  ));

  if (Platform.OS === 'android') {
    return androidDialog;
  }
  return (
    <BottomSheet isVisible title={title} onClose={onCancel}>
      <PlatformPicker
        mode={mode}
        display={mode === 'date' ? 'inline' : 'spinner'}
        value={selection}
        timeZoneName="UTC"
        minuteInterval={5}
        onValueChange={(_event, date) => setSelection(date)}
        style={styles.picker}
      />
      <Button label={t('done')} onPress={() => confirmDate(selection)} />
    </BottomSheet>
  );
};

const styles = StyleSheet.create({ picker: { alignSelf: 'center' } });
