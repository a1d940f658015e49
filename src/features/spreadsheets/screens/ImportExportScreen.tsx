import React from 'react';
import { useTranslation } from 'react-i18next';

import { useAccount } from '@core/session/sessionHooks';
import { AppBar, NoPermission, ScreenContainer, ScreenScrollView } from '@shared/components';

import { SpreadsheetActions } from '../components/SpreadsheetActions';

export const ImportExportScreen: React.FC = () => {
  const { t } = useTranslation('spreadsheets');
  const { user, permissions } = useAccount();
  return (
    <ScreenContainer header={<AppBar title={t('title')} />}>
      {user.role === 'agent' ? (
        <NoPermission />
      ) : (
        <ScreenScrollView>
          <SpreadsheetActions kind="customers" canImport />
          <SpreadsheetActions kind="catalog" canImport={permissions.editCatalog} />
        </ScreenScrollView>
      )}
    </ScreenContainer>
  );
};
