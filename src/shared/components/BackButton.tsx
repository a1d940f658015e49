import { useNavigation } from '@react-navigation/native';
import React from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from './IconButton';

export const BackButton: React.FC = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return <IconButton icon="chevron-left" label={t('back')} onPress={navigation.goBack} />;
};
