import React from 'react';
import { useTranslation } from 'react-i18next';

import { useListFaqEntriesQuery } from '@core/api';
import { AppBar, FormSkeleton, QueryBoundary, ScreenContainer } from '@shared/components';
import type { ScreenProps } from '@shared/types/navigation';

import { FaqForm, MAX_QUESTION_LENGTH } from '../components/FaqForm';

export const FaqEditorScreen: React.FC<ScreenProps<'FaqEditor'>> = ({ route }) => {
  const { t } = useTranslation('assistant');
  const { entryId, question } = route.params;
  const entriesQuery = useListFaqEntriesQuery();
  const newEntry = { question: question?.slice(0, MAX_QUESTION_LENGTH) };
  return (
    <ScreenContainer header={<AppBar title={entryId ? t('faq.editTitle') : t('faq.newTitle')} />}>
      <QueryBoundary query={entriesQuery} skeleton={<FormSkeleton />}>
        {({ items }) => <FaqForm entry={items.find(({ id }) => id === entryId) ?? newEntry} />}
      </QueryBoundary>
    </ScreenContainer>
  );
};
