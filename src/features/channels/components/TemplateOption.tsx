import React from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, PressableSurface, Text } from '@shared/components';
import { RADII, SPACING } from '@shared/constants';
import { useColors } from '@shared/hooks';

import { useTemplateLabels } from '../hooks/useTemplateLabels';
import { isSendable } from '../services/templateText';
import type { MessageTemplate } from '../services/templateText';
import { TemplateStatusTag } from './TemplateStatusTag';

interface TemplateOptionProps extends React.PropsWithChildren {
  template: MessageTemplate;
  isSelected: boolean;
  onSelect(): void;
}

/** `children` show while the option is selected. */
export const TemplateOption: React.FC<TemplateOptionProps> = ({
  template,
  isSelected,
  onSelect,
  children,
}) => {
  const colors = useColors();
  const { getTemplateTitle } = useTemplateLabels();
  const isEnabled = isSendable(template);
  const unselectedIcon = template.status === 'pending' ? 'timer-sand' : 'radiobox-blank';
  return (
    <View
      style={[styles.option, { borderColor: isSelected ? colors.primary : colors.outlineVariant }]}>
      <PressableSurface
        role="radio"
        aria-checked={isSelected}
        disabled={!isEnabled}
        onPress={onSelect}
        style={styles.heading}>
        <Icon
          name={isSelected ? 'radiobox-marked' : unselectedIcon}
          size={24}
          color={isSelected ? 'primary' : 'outline'}
        />
        <Text weight="600" color={isEnabled ? 'textPrimary' : 'textTertiary'} style={styles.title}>
          {getTemplateTitle(template.name)}
        </Text>
        <TemplateStatusTag template={template} />
      </PressableSurface>
      {isSelected && <View style={styles.details}>{children}</View>}
    </View>
  );
};

const styles = StyleSheet.create({
  option: { paddingHorizontal: SPACING.md, borderRadius: RADII.banner, borderWidth: 1.5 },
  heading: { flexDirection: 'row', alignItems: 'center', gap: 10, minHeight: 48 },
  title: { flex: 1 },
  details: { gap: SPACING.sm, paddingBottom: SPACING.md },
});
