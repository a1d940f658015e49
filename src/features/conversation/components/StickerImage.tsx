import { Image } from 'expo-image';
import React from 'react';
import { useTranslation } from 'react-i18next';

import { useMediaSource } from '@core/api/useMediaSource';

interface StickerImageProps {
  url: string;
  size: number;
}

export const StickerImage: React.FC<StickerImageProps> = ({ url, size }) => {
  const { t } = useTranslation('conversation');
  const source = useMediaSource(url);
  return (
    <Image
      source={source}
      accessibilityLabel={t('attachments.sticker')}
      contentFit="contain"
      style={{ width: size, height: size }}
    />
  );
};
