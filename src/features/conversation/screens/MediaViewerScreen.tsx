import React, { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusBar, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useMediaSource } from '@core/api/useMediaSource';
import { useShareFile } from '@core/api/useShareFile';
import { Banner, IconButton, Row } from '@shared/components';
import { DARK_COLORS, SPACING } from '@shared/constants';
import type { ScreenProps } from '@shared/types/navigation';

import { VideoPlayer } from '../components/VideoPlayer';
import { ZoomableImage } from '../components/ZoomableImage';
import { buildFileName } from '../services/files';

export const MediaViewerScreen: React.FC<ScreenProps<'MediaViewer'>> = ({ navigation, route }) => {
  const { t } = useTranslation(['conversation', 'common']);
  const insets = useSafeAreaInsets();
  const { url, mimeType, type } = route.params;
  const source = useMediaSource(url);
  const { shareFile, isSharing } = useShareFile();
  const [hasFailed, setHasFailed] = useState(false);
  const Viewer = type === 'video' ? VideoPlayer : ZoomableImage;

  return (
    <View style={[styles.screen, { paddingTop: insets.top, paddingBottom: insets.bottom }]}>
      <StatusBar barStyle="light-content" />
      <Row style={styles.toolbar}>
        <IconButton
          icon="close"
          variant="neutral"
          label={t('common:close')}
          onPress={navigation.goBack}
        />
        <IconButton
          icon="export-variant"
          variant="neutral"
          label={t('attachments.share')}
          isDisabled={isSharing}
          onPress={() => shareFile(url, buildFileName(mimeType))}
        />
      </Row>
      {source && !hasFailed ? (
        <Viewer
          source={source}
          label={t(`attachments.${type}`)}
          onError={() => setHasFailed(true)}
        />
      ) : (
        <View style={styles.failure}>
          <Banner
            tone="error"
            icon="alert-circle"
            title={t('common:loadFailed')}
            action={{ label: t('common:tryAgain'), onPress: () => setHasFailed(false) }}
          />
        </View>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: DARK_COLORS.background },
  toolbar: {
    justifyContent: 'space-between',
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
  failure: { flex: 1, justifyContent: 'center', padding: SPACING.lg },
});
