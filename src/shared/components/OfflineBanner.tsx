import React from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { FONT_SCALE, RADII, SPACING } from '../constants';
import { useColors, useConnection, useIsShortWindow } from '../hooks';
import { Icon } from './Icon';
import { PressableSurface } from './PressableSurface';
import { Row } from './Row';
import { MaxFontScaleContext, Text } from './Text';

export const OfflineBanner: React.FC = () => {
  const { t } = useTranslation();
  const colors = useColors();
  const isShortWindow = useIsShortWindow();
  const { queuedMessageCount, reconnect } = useConnection();
  return (
    <MaxFontScaleContext value={FONT_SCALE.MAX_COMPACT}>
      <Row role="alert" gap="md" style={[styles.banner, { backgroundColor: colors.textPrimary }]}>
        <Icon name="wifi-off" color="surface" />
        <View style={styles.texts}>
          <Text variant="bodySmall" weight="600" color="surface">
            {t('offline.title')}
          </Text>
          {(queuedMessageCount > 0 || !isShortWindow) && (
            <Text variant="label" color="surface">
              {queuedMessageCount > 0
                ? t('offline.queued', { count: queuedMessageCount })
                : t('offline.cached')}
            </Text>
          )}
        </View>
        <PressableSurface hitSlop={14} onPress={reconnect}>
          <Text variant="bodySmall" weight="600" color="surface" style={styles.action}>
            {t('retry')}
          </Text>
        </PressableSurface>
      </Row>
    </MaxFontScaleContext>
  );
};

const styles = StyleSheet.create({
  banner: {
    minHeight: 56,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.banner,
  },
  texts: { flex: 1 },
  action: { textDecorationLine: 'underline' },
});
