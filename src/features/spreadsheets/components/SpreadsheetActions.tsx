import { useNavigation } from '@react-navigation/native';
import React from 'react';
import { useTranslation } from 'react-i18next';

import type { ImportKind } from '@core/api';
import { useShareFile } from '@core/api/useShareFile';
import { ActionItem, IconTile, ListGroup, ListItem, SectionHeader } from '@shared/components';

interface SpreadsheetActionsProps {
  kind: ImportKind;
  canImport: boolean;
}

export const SpreadsheetActions: React.FC<SpreadsheetActionsProps> = ({ kind, canImport }) => {
  const { t } = useTranslation('spreadsheets');
  const navigation = useNavigation();
  const { shareFile, isSharing } = useShareFile();
  return (
    <>
      <SectionHeader title={t(`${kind}.heading`)} />
      <ListGroup>
        {canImport && (
          <ListItem
            title={t(`${kind}.import`)}
            subtitle={t('importHint')}
            leading={<IconTile icon="tray-arrow-down" tone="primary" />}
            onPress={() => navigation.navigate('Import', { kind })}
          />
        )}
        <ActionItem
          icon="tray-arrow-up"
          title={t(`${kind}.export`)}
          subtitle={t('exportHint')}
          isLoading={isSharing}
          onPress={() => shareFile(`/exports/${kind}.csv`, `${kind}.csv`)}
        />
      </ListGroup>
    </>
  );
};
