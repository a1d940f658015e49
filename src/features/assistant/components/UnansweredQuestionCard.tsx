import { useNavigation } from '@react-navigation/native';
import React from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useDismissUnansweredQuestionMutation } from '@core/api';
import type { PageUnansweredQuestion } from '@core/api';
import { Button, Card, Icon, IconButton, PressableSurface, Row, Text } from '@shared/components';
import { MIN_TOUCH_TARGET, SPACING } from '@shared/constants';
import { useToast } from '@shared/hooks';

interface UnansweredQuestionCardProps {
  question: PageUnansweredQuestion['items'][number];
  onAddOtherName?(name: string): void;
}

export const UnansweredQuestionCard: React.FC<UnansweredQuestionCardProps> = ({
  question: { id, conversationId, customerName, question, subject },
  onAddOtherName,
}) => {
  const { t } = useTranslation('assistant', { keyPrefix: 'unanswered' });
  const navigation = useNavigation();
  const { showApiError } = useToast();
  const [dismissQuestion] = useDismissUnansweredQuestionMutation();
  const addItem = (name: string) =>
    navigation.navigate('CatalogItemEditor', {
      name: name.charAt(0).toUpperCase() + name.slice(1),
    });

  return (
    <Card isPadded>
      <Row style={styles.heading}>
        <PressableSurface
          aria-label={t('openConversation', { name: customerName })}
          onPress={() => navigation.navigate('Conversation', { conversationId })}
          style={styles.customer}>
          <Text variant="label" color="textSecondary" numberOfLines={1} style={styles.customerName}>
            {customerName}
          </Text>
          <Icon name="chevron-right" size={16} />
        </PressableSurface>
        <IconButton
          icon="close"
          label={t('dismiss')}
          onPress={() => dismissQuestion({ id }).unwrap().catch(showApiError)}
        />
      </Row>
      <Text variant="titleSmall" numberOfLines={6}>
        {question}
      </Text>
      <Row style={styles.actions}>
        {subject ? (
          <Button isCompact variant="tonal" label={t('addItem')} onPress={() => addItem(subject)} />
        ) : null}
        <Button
          isCompact
          variant={subject ? 'outlined' : 'tonal'}
          label={t('addFaq')}
          onPress={() => navigation.navigate('FaqEditor', { question })}
        />
        {subject && onAddOtherName ? (
          <Button
            isCompact
            variant="outlined"
            label={t('addName')}
            onPress={() => onAddOtherName(subject)}
          />
        ) : null}
      </Row>
    </Card>
  );
};

const styles = StyleSheet.create({
  heading: { marginVertical: -SPACING.md, marginRight: -SPACING.md },
  customer: { flex: 1, flexDirection: 'row', alignItems: 'center', minHeight: MIN_TOUCH_TARGET },
  customerName: { flexShrink: 1 },
  actions: { flexWrap: 'wrap' },
});
