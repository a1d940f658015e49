import React from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@shared/components';
import { RADII, SPACING } from '@shared/constants';
import { useColors } from '@shared/hooks';

import { useTemplateLabels } from '../hooks/useTemplateLabels';
import { splitAtParameters, TEMPLATE_COMPONENTS } from '../services/templateText';
import type { MessageTemplate, ParameterValues } from '../services/templateText';

interface TemplatePreviewProps {
  template: MessageTemplate;
  values?: ParameterValues;
}

export const TemplatePreview: React.FC<TemplatePreviewProps> = ({
  template: { layout },
  values,
}) => {
  const colors = useColors();
  const { getParameterLabel } = useTemplateLabels();
  const footer = [layout.footer, ...layout.buttons].filter(Boolean).join(' · ');
  return (
    <View style={[styles.preview, { backgroundColor: colors.primaryContainer }]}>
      {TEMPLATE_COMPONENTS.filter(component => layout[component]).map(component => (
        <Text key={component} weight={component === 'header' ? '700' : '400'}>
          {splitAtParameters(layout[component]).map((part, index) =>
            index % 2 === 0 ? (
              part
            ) : (
              <Text key={index} weight="600" color="primaryText">
                {values?.[component][part]?.trim() || `[${getParameterLabel(part)}]`}
              </Text>
            ),
          )}
        </Text>
      ))}
      {footer ? (
        <Text variant="label" color="textSecondary">
          {footer}
        </Text>
      ) : null}
    </View>
  );
};

const styles = StyleSheet.create({
  preview: {
    gap: SPACING.xs,
    paddingHorizontal: SPACING.md,
    paddingVertical: 10,
    borderRadius: RADII.field,
  },
});
