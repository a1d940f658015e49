import { useNavigation } from '@react-navigation/native';
import React from 'react';
import { useTranslation } from 'react-i18next';

import { useAccount, useIsOwner } from '@core/session/sessionHooks';
import { useHasPaymentMethod } from '@features/payments';
import { IconTile, ListGroup, ListItem, SectionHeader } from '@shared/components';

export const SalesSection: React.FC = () => {
  const { t } = useTranslation(['customers', 'payments', 'pipeline', 'spreadsheets']);
  const navigation = useNavigation();
  const { user, permissions } = useAccount();
  const isOwner = useIsOwner();
  const hasPaymentMethod = useHasPaymentMethod();
  if (user.role === 'agent' && !permissions.editPipeline) {
    return null;
  }
  return (
    <>
      <SectionHeader title={t('tabs.sales')} />
      <ListGroup>
        {permissions.editPipeline && (
          <ListItem
            title={t('pipeline:settingsTitle')}
            leading={<IconTile icon="view-column-outline" tone="hot" />}
            onPress={() => navigation.navigate('PipelineSettings')}
          />
        )}
        {isOwner && (
          <ListItem
            title={t('payments:methods.title')}
            value={hasPaymentMethod === false ? t('payments:methods.notSetUp') : undefined}
            leading={<IconTile icon="bank-outline" tone="success" />}
            onPress={() => navigation.navigate('PaymentMethods')}
          />
        )}
        {user.role !== 'agent' && (
          <ListItem
            title={t('spreadsheets:title')}
            leading={<IconTile icon="swap-vertical" tone="cold" />}
            onPress={() => navigation.navigate('ImportExport')}
          />
        )}
      </ListGroup>
    </>
  );
};
