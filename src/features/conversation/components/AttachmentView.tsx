import { useNavigation } from '@react-navigation/native';
import { Image } from 'expo-image';
import React from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';

import type { Attachment } from '@core/api';
import { useMediaSource } from '@core/api/useMediaSource';
import { PressableSurface } from '@shared/components';
import { RADII } from '@shared/constants';
import { useColors } from '@shared/hooks';

import { AttachmentTile } from './AttachmentTile';
import { AudioPlayer } from './AudioPlayer';
import { BubbleInset } from './BubbleInset';
import { StickerImage } from './StickerImage';

interface AttachmentViewProps {
  attachment: Attachment;
  isOnPrimary: boolean;
  onLongPress?(): void;
}

const STICKER_SIZE = 128;
const IMAGE_LAYOUT = {
  WIDTH_FRACTION: 0.66,
  MAX_WIDTH: 300,
  MIN_ASPECT_RATIO: 0.75,
  MAX_ASPECT_RATIO: 2,
};

export const AttachmentView: React.FC<AttachmentViewProps> = ({
  attachment,
  isOnPrimary,
  onLongPress,
}) => {
  const { t } = useTranslation('conversation');
  const colors = useColors();
  const navigation = useNavigation();
  const { type, url, file } = attachment;
  const source = useMediaSource(file && (file.previewUrl ?? url));
  const width = Math.min(
    useWindowDimensions().width * IMAGE_LAYOUT.WIDTH_FRACTION,
    IMAGE_LAYOUT.MAX_WIDTH,
  );

  if (file && type === 'audio') {
    return <AudioPlayer file={file} url={url} isOnPrimary={isOnPrimary} />;
  }
  if (url && type === 'sticker') {
    return <StickerImage url={url} size={STICKER_SIZE} />;
  }
  if (file && type === 'image') {
    const aspectRatio = Math.min(
      Math.max((file.width ?? 1) / (file.height ?? 1), IMAGE_LAYOUT.MIN_ASPECT_RATIO),
      IMAGE_LAYOUT.MAX_ASPECT_RATIO,
    );
    return (
      <BubbleInset>
        <PressableSurface
          aria-label={t('attachments.image')}
          onPress={() => navigation.navigate('MediaViewer', { url, mimeType: file.mimeType, type })}
          onLongPress={onLongPress}>
          <Image
            source={source}
            style={[
              styles.image,
              {
                minWidth: width,
                height: width / aspectRatio,
                backgroundColor: colors.surfaceVariant,
              },
            ]}
          />
        </PressableSurface>
      </BubbleInset>
    );
  }
  return (
    <BubbleInset>
      <AttachmentTile attachment={attachment} onLongPress={onLongPress} />
    </BubbleInset>
  );
};

const styles = StyleSheet.create({
  image: { borderRadius: RADII.field },
});
