import React from 'react';
import { useTranslation } from 'react-i18next';

import {
  useListCatalogItemsQuery,
  useListUnansweredQuestionsQuery,
  useUpdateCatalogItemMutation,
} from '@core/api';
import type { CatalogItem } from '@core/api';
import { CatalogItemSheet } from '@features/catalog';
import {
  AppBar,
  ContentPlaceholder,
  HelperText,
  QueryBoundary,
  ScreenContainer,
  ScreenScrollView,
} from '@shared/components';
import { useSheetState, useToast } from '@shared/hooks';

import { UnansweredQuestionCard } from '../components/UnansweredQuestionCard';

export const UnansweredQuestionsScreen: React.FC = () => {
  const { t } = useTranslation('assistant', { keyPrefix: 'unanswered' });
  const { showSuccess, showApiError } = useToast();
  const questionsQuery = useListUnansweredQuestionsQuery();
  const { data: catalog } = useListCatalogItemsQuery();
  const [updateItem] = useUpdateCatalogItemMutation();
  const { subject: name = '', openSheet, sheetProps } = useSheetState<string>();
  const activeItems = catalog?.items.filter(item => item.active) ?? [];

  const addOtherName = ({ id, otherNames }: CatalogItem) =>
    updateItem({ id, updateCatalogItemRequest: { otherNames: [...otherNames, name] } })
      .unwrap()
      .then(() => showSuccess(t('nameAdded', { name })), showApiError);

  return (
    <ScreenContainer header={<AppBar title={t('title')} />}>
      <QueryBoundary query={questionsQuery}>
        {({ items }) =>
          items.length === 0 ? (
            <ContentPlaceholder
              illustration="check-all"
              tone="success"
              title={t('emptyTitle')}
              message={t('emptyMessage')}
            />
          ) : (
            <ScreenScrollView>
              <HelperText>{t('introduction')}</HelperText>
              {items.map(question => (
                <UnansweredQuestionCard
                  key={question.id}
                  question={question}
                  onAddOtherName={activeItems.length > 0 ? openSheet : undefined}
                />
              ))}
            </ScreenScrollView>
          )
        }
      </QueryBoundary>
      <CatalogItemSheet {...sheetProps} items={activeItems} onSelect={addOtherName} />
    </ScreenContainer>
  );
};
