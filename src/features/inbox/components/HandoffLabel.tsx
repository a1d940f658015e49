import React from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '@core/i18n/useFormatters';
import { Icon, Row, Text } from '@shared/components';
import { FONT_SCALE } from '@shared/constants';
import { useCurrentTime } from '@shared/hooks';

interface HandoffLabelProps {
  handoffAt: string;
}

export const HandoffLabel: React.FC<HandoffLabelProps> = ({ handoffAt }) => {
  const { t } = useTranslation('inbox');
  const { formatApproximateDuration } = useFormatters();
  const duration = formatApproximateDuration(useCurrentTime() - Date.parse(handoffAt));
  return (
    <Row gap="xs">
      <Icon name="hand-back-right" size={13} color="error" />
      <Text
        variant="caption"
        weight="600"
        color="error"
        numberOfLines={1}
        maxFontSizeMultiplier={FONT_SCALE.MAX_COMPACT}>
        {t('needsPerson', { duration })}
      </Text>
    </Row>
  );
};
