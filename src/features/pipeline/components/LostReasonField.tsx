import React, { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useGetLostReasonsQuery } from '@core/api';
import { Chip, Icon, Row, Text, TextField } from '@shared/components';
import { SPACING } from '@shared/constants';

interface LostReasonFieldProps {
  value: string;
  errorMessage: string | undefined;
  onChange(reason: string): void;
}

export const LostReasonField: React.FC<LostReasonFieldProps> = ({
  value,
  errorMessage,
  onChange,
}) => {
  const { t } = useTranslation('pipeline');
  const reasons = useGetLostReasonsQuery().data?.names ?? [];
  const [hasChosenOther, setHasChosenOther] = useState(false);
  const isOther = hasChosenOther || (value !== '' && !reasons.includes(value));
  const chooseReason = (reason: string) => {
    setHasChosenOther(reason === '');
    onChange(reason);
  };
  return (
    <>
      <Row style={styles.heading}>
        <Text weight="700">{t('lostReason.question')}</Text>
        <Text variant="caption" color="textTertiary">
          {t('lostReason.hint')}
        </Text>
      </Row>
      {errorMessage && (
        <Text role="alert" variant="label" weight="600" color="error">
          {errorMessage}
        </Text>
      )}
      <Row style={styles.chips}>
        {reasons.map(reason => (
          <Chip
            key={reason}
            label={reason}
            isSelected={reason === value}
            leading={reason === value && <Icon name="check" size={16} color="onPrimary" />}
            onPress={() => chooseReason(reason)}
          />
        ))}
        <Chip label={t('lostReason.other')} isSelected={isOther} onPress={() => chooseReason('')} />
      </Row>
      {isOther && (
        <TextField
          autoFocus={hasChosenOther}
          label={t('lostReason.label')}
          value={value}
          maxLength={100}
          onChangeText={onChange}
        />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  heading: { flexWrap: 'wrap', justifyContent: 'space-between' },
  chips: { flexWrap: 'wrap', rowGap: SPACING.md },
});
