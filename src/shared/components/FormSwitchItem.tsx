import React from 'react';
import { useController } from 'react-hook-form';
import type { Control, FieldValues, Path } from 'react-hook-form';

import { ListItem } from './ListItem';
import { Switch } from './Switch';

interface FormSwitchItemProps<Values extends FieldValues> {
  control: Control<Values>;
  name: Path<Values>;
  title: string;
  subtitle?: string;
  leading?: React.ReactNode;
}

/** A list row with a switch, bound to a react-hook-form field. */
export function FormSwitchItem<Values extends FieldValues>({
  control,
  name,
  ...itemProps
}: FormSwitchItemProps<Values>) {
  const { field } = useController({ control, name });
  return (
    <ListItem
      {...itemProps}
      trailing={
        <Switch label={itemProps.title} value={field.value} onValueChange={field.onChange} />
      }
    />
  );
}
