import { useNavigation } from '@react-navigation/native';
import React from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native-paper';

import { useShareFile } from '@core/api/useShareFile';
import { IconTile, ListGroup, ListItem } from '@shared/components';

const EXPORT_FILE_NAME = 'deskbell-export.zip';

export const WorkspaceDataGroup: React.FC = () => {
  const { t } = useTranslation('account');
  const navigation = useNavigation();
  const { shareFile, isSharing } = useShareFile();
  const handleExport = () => !isSharing && shareFile('/workspace/export', EXPORT_FILE_NAME);

  return (
    <ListGroup>
      <ListItem
        title={t('export.title')}
        subtitle={t('export.hint')}
        leading={<IconTile icon="tray-arrow-down" tone="primary" />}
        trailing={isSharing && <ActivityIndicator size={18} />}
        hasChevron={false}
        onPress={handleExport}
      />
      <ListItem
        title={t('workspaceDeletion.title')}
        titleColor="error"
        leading={<IconTile icon="trash-can-outline" tone="error" />}
        onPress={() => navigation.navigate('DeleteWorkspace')}
      />
    </ListGroup>
  );
};
