import { useNavigation } from '@react-navigation/native';
import React from 'react';
import { useTranslation } from 'react-i18next';

import { useGetAiSettingsQuery } from '@core/api';
import { IconTile, ListItem } from '@shared/components';

export const AssistantSettingsItem: React.FC = () => {
  const { t } = useTranslation('assistant');
  const navigation = useNavigation();
  const { data: settings } = useGetAiSettingsQuery();
  return (
    <ListItem
      title={t('title')}
      value={settings && t(settings.enabled ? 'on' : 'off')}
      leading={<IconTile icon="creation" tone="ai" />}
      onPress={() => navigation.navigate('AiSettings')}
    />
  );
};
