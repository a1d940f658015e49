import React from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { PreviewTurn } from '@core/api';
import { AiLabel, Chip, Row, Tag, Text } from '@shared/components';
import { RADII, SPACING } from '@shared/constants';
import { useColors } from '@shared/hooks';

import { SourceLink } from './SourceLink';

interface PreviewExchangeProps {
  text: string;
  /** Undefined until the assistant has replied. */
  turn: PreviewTurn | undefined;
  /** Without it, the reply's buttons are hidden. */
  onButtonPress?(title: string): void;
}

export const PreviewExchange: React.FC<PreviewExchangeProps> = ({ text, turn, onButtonPress }) => {
  const { t } = useTranslation('assistant', { keyPrefix: 'preview' });
  const colors = useColors();
  return (
    <>
      <View style={[styles.bubble, styles.question, { backgroundColor: colors.surfaceRaised }]}>
        <Text>{text}</Text>
      </View>
      {turn?.text === '' && (
        <Text variant="caption" color="textSecondary" align="right">
          {t('noReply')}
        </Text>
      )}
      {turn?.text ? (
        <View
          aria-live="polite"
          style={[styles.bubble, styles.reply, { backgroundColor: colors.aiContainer }]}>
          <AiLabel />
          <Text>{turn.text}</Text>
          {onButtonPress && turn.buttonTitles.length > 0 && (
            <Row style={styles.buttons}>
              {turn.buttonTitles.map(title => (
                <Chip key={title} label={title} onPress={() => onButtonPress(title)} />
              ))}
            </Row>
          )}
          {turn.sources.map((source, index) => (
            <SourceLink key={index} source={source} />
          ))}
        </View>
      ) : null}
      {turn && turn.actions.length > 0 && (
        <Row style={styles.actions}>
          {turn.actions.map(({ type }) => (
            <Tag
              key={type}
              tone={type === 'hand_off_conversation' ? 'warning' : 'success'}
              label={t(`actions.${type}`)}
            />
          ))}
        </Row>
      )}
    </>
  );
};

const styles = StyleSheet.create({
  bubble: { maxWidth: '85%', gap: SPACING.xs, padding: SPACING.md, borderRadius: RADII.bubble },
  question: { alignSelf: 'flex-start', borderBottomLeftRadius: 6 },
  reply: { alignSelf: 'flex-end', borderBottomRightRadius: 6 },
  buttons: { flexWrap: 'wrap', marginVertical: SPACING.xs },
  actions: { flexWrap: 'wrap', justifyContent: 'flex-end' },
});
