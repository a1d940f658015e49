import React from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { QuotedMessage } from '@core/api';
import { Text } from '@shared/components';
import { SPACING } from '@shared/constants';
import { useColors } from '@shared/hooks';

import { useAttachmentLabels } from '../hooks/useAttachmentLabels';

interface QuotedTextProps {
  message: QuotedMessage;
}

export const QuotedText: React.FC<QuotedTextProps> = ({
  message: { direction, text, attachment },
}) => {
  const { t } = useTranslation('conversation');
  const colors = useColors();
  const { describeAttachment } = useAttachmentLabels();
  return (
    <View
      style={[
        styles.quote,
        { backgroundColor: colors.background, borderLeftColor: colors.primaryText },
      ]}>
      <Text variant="caption" weight="600" color="primaryText">
        {t(`quote.${direction}`)}
      </Text>
      <Text variant="label" color="textSecondary" numberOfLines={2}>
        {text || (attachment ? describeAttachment(attachment) : t('composer.label'))}
      </Text>
    </View>
  );
};

const styles = StyleSheet.create({
  quote: {
    flexGrow: 1,
    flexShrink: 1,
    paddingHorizontal: SPACING.sm,
    paddingVertical: 6,
    borderLeftWidth: 3,
    borderRadius: SPACING.md,
  },
});
