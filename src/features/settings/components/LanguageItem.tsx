import React, { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { resources } from '@core/i18n';
import { loadLanguagePreference, saveLanguagePreference } from '@core/i18n/languagePreference';
import { useServices } from '@core/services/ServicesContext';
import { IconTile, ListItem, OptionSheet } from '@shared/components';
import { CUSTOMER_LANGUAGE_OPTIONS } from '@shared/constants';
import { useSheetState, useToast } from '@shared/hooks';

export const LanguageItem: React.FC = () => {
  const { t } = useTranslation('settings');
  const services = useServices();
  const { showApiError } = useToast();
  const { openSheet, sheetProps } = useSheetState();
  const [preference, setPreference] = useState<string | null>(null);
  const options = [
    { value: null, label: t('phoneLanguage') },
    ...CUSTOMER_LANGUAGE_OPTIONS.filter(({ value }) => value in resources),
  ];

  useEffect(() => {
    loadLanguagePreference(services).then(setPreference);
  }, [services]);

  const handleSelect = (language: string | null) =>
    saveLanguagePreference(services, language).then(() => setPreference(language), showApiError);

  return (
    <>
      <ListItem
        title={t('language')}
        value={options.find(({ value }) => value === preference)?.label}
        leading={<IconTile icon="translate" tone="cold" />}
        onPress={openSheet}
      />
      <OptionSheet<string | null>
        {...sheetProps}
        title={t('language')}
        options={options}
        value={preference}
        onSelect={handleSelect}
      />
    </>
  );
};
