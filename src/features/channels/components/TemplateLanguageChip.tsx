import React from 'react';
import { useTranslation } from 'react-i18next';

import { Chip, Icon, OptionSheet, Row } from '@shared/components';
import { CUSTOMER_LANGUAGES } from '@shared/constants';
import { useSheetState } from '@shared/hooks';

import { getTemplateLanguage } from '../services/templateText';
import type { MessageTemplate } from '../services/templateText';

interface TemplateLanguageChipProps {
  templates: MessageTemplate[];
  value: string;
  onChange(language: string): void;
}

export const TemplateLanguageChip: React.FC<TemplateLanguageChipProps> = ({
  templates,
  value,
  onChange,
}) => {
  const { t } = useTranslation('channels');
  const { openSheet, sheetProps } = useSheetState();
  const options = [...new Set(templates.map(getTemplateLanguage))].map(language => ({
    value: language,
    label: CUSTOMER_LANGUAGES[language] ?? language,
  }));
  return (
    <Row>
      <Chip
        hasMenu
        label={CUSTOMER_LANGUAGES[value] ?? value}
        leading={<Icon name="translate" size={16} />}
        onPress={openSheet}
      />
      <OptionSheet
        {...sheetProps}
        title={t('templates.language')}
        options={options}
        value={value}
        onSelect={onChange}
      />
    </Row>
  );
};
