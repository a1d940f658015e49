import React, { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SPACING } from '../constants';
import { matchesSearch } from '../utils';
import { Button } from './Button';
import { Chip } from './Chip';
import { Icon } from './Icon';
import { Row } from './Row';
import { TextField } from './TextField';

interface LabelListFieldProps {
  label: string;
  hint?: string;
  value: string[];
  suggestions?: string[];
  maxLength: number;
  onChange(value: string[]): void;
}

const MAX_SUGGESTION_COUNT = 12;

/** A list of short names as chips, with a field that adds one. */
export const LabelListField: React.FC<LabelListFieldProps> = ({
  value,
  suggestions = [],
  onChange,
  ...fieldProps
}) => {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const addName = (name: string) => {
    const knownName =
      [...value, ...suggestions].find(other => other.toLowerCase() === name.toLowerCase()) ?? name;
    setText('');
    if (name && !value.includes(knownName)) {
      onChange([...value, knownName]);
    }
  };
  const unusedSuggestions = suggestions
    .filter(name => !value.includes(name) && matchesSearch(name, text))
    .slice(0, MAX_SUGGESTION_COUNT);
  return (
    <>
      {value.length + unusedSuggestions.length > 0 && (
        <Row style={styles.chips}>
          {value.map(name => (
            <Chip
              key={name}
              isSelected
              label={name}
              accessibilityLabel={t('removeName', { name })}
              leading={<Icon name="close" size={16} color="onPrimary" />}
              onPress={() => onChange(value.filter(other => other !== name))}
            />
          ))}
          {unusedSuggestions.map(name => (
            <Chip
              key={name}
              label={name}
              leading={<Icon name="plus" size={16} />}
              onPress={() => addName(name)}
            />
          ))}
        </Row>
      )}
      <TextField
        {...fieldProps}
        value={text}
        returnKeyType="done"
        submitBehavior="submit"
        onChangeText={setText}
        onSubmitEditing={() => addName(text.trim())}
        trailing={
          text.trim() !== '' && (
            <Button
              isCompact
              variant="tonal"
              label={t('add')}
              onPress={() => addName(text.trim())}
            />
          )
        }
      />
    </>
  );
};

const styles = StyleSheet.create({ chips: { flexWrap: 'wrap', rowGap: SPACING.md } });
