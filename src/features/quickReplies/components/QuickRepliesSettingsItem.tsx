import { useNavigation } from '@react-navigation/native';
import React from 'react';
import { useTranslation } from 'react-i18next';

import { useListQuickRepliesQuery } from '@core/api';
import { IconTile, ListItem } from '@shared/components';

export const QuickRepliesSettingsItem: React.FC = () => {
  const { t } = useTranslation('conversation', { keyPrefix: 'quickReplies' });
  const navigation = useNavigation();
  const { data } = useListQuickRepliesQuery();
  return (
    <ListItem
      title={t('title')}
      value={data && String(data.items.length)}
      leading={<IconTile icon="lightning-bolt-outline" tone="hot" />}
      onPress={() => navigation.navigate('QuickReplies')}
    />
  );
};
