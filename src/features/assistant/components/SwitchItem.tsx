import React from 'react';

import { ListItem, Switch } from '@shared/components';

interface SwitchItemProps {
  title: string;
  subtitle?: string;
  value: boolean;
  onValueChange(value: boolean): void;
}

export const SwitchItem: React.FC<SwitchItemProps> = ({ title, subtitle, ...switchProps }) => (
  <ListItem
    title={title}
    subtitle={subtitle}
    trailing={<Switch label={title} {...switchProps} />}
  />
);
