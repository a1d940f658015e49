import { useNavigation } from '@react-navigation/native';
import React from 'react';
import { useTranslation } from 'react-i18next';

import { useIsOwner } from '@core/session/sessionHooks';
import { Banner } from '@shared/components';

import { useHasPaymentMethod } from '../hooks/useHasPaymentMethod';

export const MissingMethodBanner: React.FC = () => {
  const { t } = useTranslation('payments');
  const navigation = useNavigation();
  const isOwner = useIsOwner();
  if (useHasPaymentMethod() !== false) {
    return null;
  }
  return (
    <Banner
      tone="warning"
      icon="bank-outline"
      title={t('missingMethod.title')}
      message={isOwner ? t('missingMethod.message') : t('missingMethod.askOwner')}
      action={
        isOwner
          ? {
              label: t('missingMethod.action'),
              onPress: () => navigation.navigate('PaymentMethods'),
            }
          : undefined
      }
    />
  );
};
