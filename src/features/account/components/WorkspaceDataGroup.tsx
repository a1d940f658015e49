import { useNavigation } from '@react-navigation/native';
import React, { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native-paper';

import { useMediaSource } from '@core/api/useMediaSource';
import { useServices } from '@core/services/ServicesContext';
import { IconTile, ListGroup, ListItem } from '@shared/components';
import { useToast } from '@shared/hooks';

const EXPORT_FILE_NAME = 'deskbell-export.zip';

export const WorkspaceDataGroup: React.FC = () => {
  const { t } = useTranslation('account');
  const navigation = useNavigation();
  const { files } = useServices();
  const { showFailure } = useToast();
  const exportSource = useMediaSource('/workspace/export');
  const [isExporting, setIsExporting] = useState(false);

  const handleExport = async () => {
    if (exportSource && !isExporting) {
      setIsExporting(true);
      await files
        .shareRemoteFile(exportSource, EXPORT_FILE_NAME)
        .catch(() => showFailure(t('export.failed')));
      setIsExporting(false);
    }
  };

  return (
    <ListGroup>
      <ListItem
        title={t('export.title')}
        subtitle={t('export.hint')}
        leading={<IconTile icon="tray-arrow-down" tone="primary" />}
        trailing={isExporting && <ActivityIndicator size={18} />}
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
