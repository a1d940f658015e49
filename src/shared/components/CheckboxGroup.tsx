import React from 'react';
import { TouchableRipple } from 'react-native-paper';

import { useHaptics } from '../hooks';
import { Icon } from './Icon';
import { ListGroup } from './ListGroup';
import { ListItem } from './ListItem';
import type { Option } from './OptionSheet';

interface CheckboxGroupProps {
  options: Option<string>[];
  values: string[];
  onChange(values: string[]): void;
}

/** A card in which any number of `options` can be selected. */
export const CheckboxGroup: React.FC<CheckboxGroupProps> = ({ options, values, onChange }) => {
  const haptics = useHaptics();
  return (
    <ListGroup>
      {options.map(({ value, label, description, leading }) => {
        const isChecked = values.includes(value);
        const handlePress = () => {
          haptics.playSelection();
          onChange(isChecked ? values.filter(other => other !== value) : [...values, value]);
        };
        return (
          <TouchableRipple
            key={value}
            role="checkbox"
            aria-label={label}
            aria-checked={isChecked}
            onPress={handlePress}>
            <ListItem
              title={label}
              subtitle={description}
              leading={leading}
              trailing={
                <Icon
                  size={24}
                  name={isChecked ? 'checkbox-marked' : 'checkbox-blank-outline'}
                  color={isChecked ? 'primary' : 'outline'}
                />
              }
            />
          </TouchableRipple>
        );
      })}
    </ListGroup>
  );
};
