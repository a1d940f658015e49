import { useNavigation } from '@react-navigation/native';
import React from 'react';
import { useTranslation } from 'react-i18next';

import { useListFaqEntriesQuery, useListUnansweredQuestionsQuery } from '@core/api';
import { IconTile, ListGroup, ListItem, SectionHeader } from '@shared/components';

export const KnowledgeSection: React.FC = () => {
  const { t } = useTranslation('assistant');
  const navigation = useNavigation();
  const { data: entries } = useListFaqEntriesQuery();
  const { data: questions } = useListUnansweredQuestionsQuery();
  return (
    <>
      <SectionHeader title={t('settings.knowledge')} />
      <ListGroup>
        <ListItem
          title={t('faq.title')}
          value={entries?.items.length.toString()}
          leading={<IconTile icon="frequently-asked-questions" tone="ai" />}
          onPress={() => navigation.navigate('Faq')}
        />
        <ListItem
          title={t('unanswered.title')}
          value={questions?.items.length.toString()}
          leading={<IconTile icon="help-circle-outline" tone="warning" />}
          onPress={() => navigation.navigate('UnansweredQuestions')}
        />
      </ListGroup>
    </>
  );
};
