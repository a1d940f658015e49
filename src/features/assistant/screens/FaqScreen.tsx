import React from 'react';
import { useTranslation } from 'react-i18next';

import { useListFaqEntriesQuery } from '@core/api';
import { useIsOwner, useWorkspace } from '@core/session/sessionHooks';
import {
  AppBar,
  ContentPlaceholder,
  IconButton,
  ListGroup,
  ListItem,
  QueryBoundary,
  ScreenContainer,
  ScreenScrollView,
} from '@shared/components';
import { SPACING } from '@shared/constants';
import type { ScreenProps } from '@shared/types/navigation';
import { getLocalizedText } from '@shared/utils';

export const FaqScreen: React.FC<ScreenProps<'Faq'>> = ({ navigation }) => {
  const { t } = useTranslation('assistant', { keyPrefix: 'faq' });
  const isOwner = useIsOwner();
  const { defaultLang } = useWorkspace();
  const entriesQuery = useListFaqEntriesQuery();
  const addAction = {
    icon: 'plus',
    label: t('add'),
    onPress: () => navigation.navigate('FaqEditor', {}),
  } as const;

  return (
    <ScreenContainer
      header={<AppBar title={t('title')} trailing={isOwner && <IconButton {...addAction} />} />}>
      <QueryBoundary query={entriesQuery}>
        {({ items }) =>
          items.length === 0 ? (
            <ContentPlaceholder
              illustration="frequently-asked-questions"
              tone="ai"
              title={t('emptyTitle')}
              message={t('emptyMessage')}
              action={isOwner ? addAction : undefined}
            />
          ) : (
            <ScreenScrollView>
              <ListGroup dividerInset={SPACING.lg}>
                {items.map(({ id, question, answer }) => (
                  <ListItem
                    key={id}
                    title={question}
                    subtitle={getLocalizedText(answer, defaultLang)}
                    onPress={
                      isOwner ? () => navigation.navigate('FaqEditor', { entryId: id }) : undefined
                    }
                  />
                ))}
              </ListGroup>
            </ScreenScrollView>
          )
        }
      </QueryBoundary>
    </ScreenContainer>
  );
};
