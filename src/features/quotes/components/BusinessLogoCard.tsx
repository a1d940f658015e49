import { Image } from 'expo-image';
import React from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useDeleteBusinessLogoMutation, useGetBusinessLogoQuery } from '@core/api';
import { useImageUpload } from '@core/api/useImageUpload';
import { useMediaSource } from '@core/api/useMediaSource';
import { Button, Card, IconTile, Row, Text } from '@shared/components';
import { RADII } from '@shared/constants';
import { useToast } from '@shared/hooks';

const LOGO_SIZE = 56;

export const BusinessLogoCard: React.FC = () => {
  const { t } = useTranslation('quotes');
  const { showApiError } = useToast();
  const logoSource = useMediaSource(useGetBusinessLogoQuery().data?.url);
  const { uploadImage, isUploading } = useImageUpload('/business-logo', 'logo');
  const [deleteLogo] = useDeleteBusinessLogoMutation();
  return (
    <Card isPadded>
      <Row gap="md">
        {logoSource ? (
          <Image
            source={logoSource}
            contentFit="contain"
            accessibilityLabel={t('logo.title')}
            style={styles.logo}
          />
        ) : (
          <IconTile icon="image-outline" tone="neutral" size={LOGO_SIZE} />
        )}
        <View style={styles.titles}>
          <Text variant="titleSmall">{t('logo.title')}</Text>
          <Text variant="label" color="textTertiary">
            {t('logo.hint')}
          </Text>
        </View>
      </Row>
      <Row>
        <Button
          isCompact
          variant="tonal"
          label={logoSource ? t('logo.change') : t('logo.upload')}
          isLoading={isUploading}
          onPress={uploadImage}
        />
        {logoSource && (
          <Button
            isCompact
            variant="destructiveText"
            label={t('logo.remove')}
            onPress={() => deleteLogo().unwrap().catch(showApiError)}
          />
        )}
      </Row>
    </Card>
  );
};

const styles = StyleSheet.create({
  logo: { width: LOGO_SIZE, height: LOGO_SIZE, borderRadius: RADII.field },
  titles: { flex: 1 },
});
