import React from 'react';
import { useTranslation } from 'react-i18next';

import { useListFaqEntriesQuery } from '@core/api';
import { useIsOwner, useWorkspace } from '@core/session/sessionHooks';
import { ExpiredPlanBanner } from '@features/planStatus';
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
  const { defaultLang, planStatus } = useWorkspace();
  const canEdit = useIsOwner() && planStatus !== 'expired';
  const entriesQuery = useListFaqEntriesQuery();
  const addAction = {
    icon: 'plus',
    label: t('add'),
    onPress: () => navigation.navigate('FaqEditor', {}),
  } as const;

  return (
    <ScreenContainer
      header={<AppBar title={t('title')} trailing={canEdit && <IconButton {...addAction} />} />}>
      <ExpiredPlanBanner />
      <QueryBoundary query={entriesQuery}>
        {({ items }) =>
          items.length === 0 ? (
            <ContentPlaceholder
              illustration="frequently-asked-questions"
              tone="ai"
              title={t('emptyTitle')}
              message={t('emptyMessage')}
              action={canEdit ? addAction : undefined}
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
                      canEdit ? () => navigation.navigate('FaqEditor', { entryId: id }) : undefined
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
