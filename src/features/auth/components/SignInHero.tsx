import React from 'react';
import { Trans, useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AiLabel, BellMark, PlatformIcon, Row, Text } from '@shared/components';
import { RADII, SHADOWS, SPACING } from '@shared/constants';
import { useColors, useIsShortWindow } from '@shared/hooks';

export const SignInHero: React.FC = () => {
  const { t } = useTranslation('auth');
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const isShortWindow = useIsShortWindow();
  return (
    <View
      style={[
        styles.hero,
        { backgroundColor: colors.primaryContainer, paddingTop: insets.top + SPACING.lg },
      ]}>
      <Row gap="md">
        <View style={[styles.logo, { backgroundColor: colors.primary }]}>
          <BellMark size={60} color="onPrimary" />
        </View>
        <Text variant="headline">{t('appName')}</Text>
      </Row>
      <Text role="heading" variant="display">
        <Trans
          t={t}
          i18nKey="hero.headline"
          components={{
            em: <Text variant="display" color="primaryText" />,
          }}
        />
      </Text>
      <View style={[styles.dialogue, isShortWindow && styles.hidden]}>
        <Row>
          <PlatformIcon platform="whatsapp" size={28} />
          <View style={[styles.bubble, styles.question, { backgroundColor: colors.surface }]}>
            <Text>{t('hero.question')}</Text>
          </View>
        </Row>
        <Row
          style={[
            styles.bubble,
            styles.answer,
            { backgroundColor: colors.aiContainer, borderColor: colors.surface },
          ]}>
          <AiLabel />
          <Text style={styles.answerText}>
            <Trans t={t} i18nKey="hero.answer" components={{ b: <Text weight="700" /> }} />
          </Text>
        </Row>
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  hero: { gap: SPACING.lg, paddingHorizontal: SPACING.xl, paddingBottom: SPACING.xl + RADII.sheet },
  logo: { borderRadius: RADII.field, boxShadow: SHADOWS.button },
  dialogue: { gap: 6 },
  hidden: { display: 'none' },
  bubble: {
    flexShrink: 1,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.bubble,
    boxShadow: SHADOWS.card,
  },
  question: { borderBottomLeftRadius: 6 },
  answer: { alignSelf: 'flex-end', maxWidth: '92%', borderWidth: 1.5, borderBottomRightRadius: 6 },
  answerText: { flexShrink: 1 },
});
