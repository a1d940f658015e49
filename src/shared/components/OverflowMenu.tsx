import React from 'react';
import { useTranslation } from 'react-i18next';

import { useSheetState } from '../hooks';
import type { IconName } from './Icon';
import { IconButton } from './IconButton';
import { IconTile } from './IconTile';
import { OptionSheet } from './OptionSheet';

interface MenuAction {
  icon: IconName;
  label: string;
  isDestructive?: boolean;
  onPress(): void;
}

interface OverflowMenuProps {
  title: string;
  /** `false` stands for an action that the user lacks. Without actions, nothing is shown. */
  actions: (MenuAction | false)[];
}

export const OverflowMenu: React.FC<OverflowMenuProps> = ({ title, actions }) => {
  const { t } = useTranslation();
  const { openSheet, sheetProps } = useSheetState();
  const availableActions = actions.filter(action => action !== false);
  if (availableActions.length === 0) {
    return null;
  }
  return (
    <>
      <IconButton icon="dots-horizontal" label={t('moreActions')} onPress={openSheet} />
      <OptionSheet
        {...sheetProps}
        title={title}
        options={availableActions.map(({ icon, label, isDestructive }, index) => ({
          value: index,
          label,
          leading: <IconTile icon={icon} tone={isDestructive ? 'error' : 'neutral'} />,
        }))}
        onSelect={index => availableActions[index]?.onPress()}
      />
    </>
  );
};
