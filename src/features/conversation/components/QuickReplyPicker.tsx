import { useNavigation } from '@react-navigation/native';
import React from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import { useListQuickRepliesQuery } from '@core/api';
import type { ConversationCustomer } from '@core/api';
import { useWorkspace } from '@core/session/sessionHooks';
import { renderQuickReply } from '@features/quickReplies';
import { Button, Divider, Row, Text } from '@shared/components';
import { CUSTOMER_LANGUAGES, MIN_TOUCH_TARGET, RADII, SPACING } from '@shared/constants';
import { useColors, useErrorMessages } from '@shared/hooks';
import { matchesSearch } from '@shared/utils';

interface QuickReplyPickerProps {
  customer: ConversationCustomer;
  search: string;
  onSelect(text: string): void;
}

export const QuickReplyPicker: React.FC<QuickReplyPickerProps> = ({
  customer,
  search,
  onSelect,
}) => {
  const { t } = useTranslation(['conversation', 'common']);
  const colors = useColors();
  const navigation = useNavigation();
  const { defaultLang } = useWorkspace();
  const { describeError } = useErrorMessages();
  const { data, error } = useListQuickRepliesQuery();
  const replies = (data?.items ?? [])
    .map(reply => ({ ...reply, text: renderQuickReply(reply, customer, defaultLang) }))
    .filter(reply => matchesSearch(`${reply.shortcut} ${reply.text}`, search));

  let emptyMessage = error ? describeError(error) : t('common:loading');
  if (data) {
    emptyMessage = search ? t('common:noMatches') : t('quickReplies.empty');
  }

  return (
    <View style={[styles.panel, { borderColor: colors.outlineVariant }]}>
      <Row style={styles.heading}>
        <Text
          variant="caption"
          weight="600"
          color="textSecondary"
          style={
            styles.fill
          }>{`${t('quickReplies.title')} · ${CUSTOMER_LANGUAGES[customer.language] ?? customer.language}`}</Text>
        <Button
          isCompact
          variant="text"
          label={t('quickReplies.manage')}
          onPress={() => navigation.navigate('QuickReplies')}
        />
      </Row>
      <Divider />
      <ScrollView keyboardShouldPersistTaps="always">
        {replies.map(({ id, shortcut, text }) => (
          <TouchableRipple key={id} role="button" onPress={() => onSelect(text)}>
            <Row gap="md" style={styles.reply}>
              <Text
                variant="bodySmall"
                weight="600"
                color="primaryText"
                numberOfLines={1}
                style={styles.shortcut}>{`/${shortcut}`}</Text>
              <Text variant="bodySmall" color="textSecondary" numberOfLines={2} style={styles.fill}>
                {text}
              </Text>
            </Row>
          </TouchableRipple>
        ))}
        {replies.length === 0 && (
          <Row style={styles.reply}>
            <Text variant="bodySmall" color="textSecondary">
              {emptyMessage}
            </Text>
          </Row>
        )}
      </ScrollView>
    </View>
  );
};

const styles = StyleSheet.create({
  panel: {
    flexShrink: 1,
    maxHeight: 216,
    borderRadius: RADII.banner,
    borderWidth: 1,
    overflow: 'hidden',
  },
  heading: { minHeight: MIN_TOUCH_TARGET, paddingLeft: SPACING.md },
  reply: {
    minHeight: MIN_TOUCH_TARGET,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
  },
  shortcut: { minWidth: 68, maxWidth: '40%' },
  fill: { flex: 1 },
});
