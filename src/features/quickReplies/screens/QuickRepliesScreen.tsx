import React from 'react';
import { useTranslation } from 'react-i18next';

import { useListQuickRepliesQuery } from '@core/api';
import { useWorkspace } from '@core/session/sessionHooks';
import {
  AppBar,
  Button,
  ContentPlaceholder,
  HelperText,
  ListGroup,
  ListItem,
  QueryBoundary,
  ScreenContainer,
  ScreenScrollView,
  Tag,
} from '@shared/components';
import { SPACING } from '@shared/constants';
import type { ScreenProps } from '@shared/types/navigation';
import { getLocalizedText } from '@shared/utils';

export const QuickRepliesScreen: React.FC<ScreenProps<'QuickReplies'>> = ({ navigation }) => {
  const { t } = useTranslation(['conversation', 'common']);
  const { defaultLang } = useWorkspace();
  const repliesQuery = useListQuickRepliesQuery();
  const openEditor = (quickReplyId?: string) =>
    navigation.navigate('QuickReplyEditor', { quickReplyId });

  return (
    <ScreenContainer
      header={
        <AppBar
          title={t('quickReplies.title')}
          trailing={<Button variant="text" label={t('common:add')} onPress={openEditor} />}
        />
      }>
      <QueryBoundary query={repliesQuery}>
        {({ items }) =>
          items.length === 0 ? (
            <ContentPlaceholder
              illustration="lightning-bolt-outline"
              tone="hot"
              title={t('quickReplies.empty')}
              message={t('quickReplies.introduction')}
              action={{ label: t('quickReplies.add'), icon: 'plus', onPress: openEditor }}
            />
          ) : (
            <ScreenScrollView>
              <HelperText>{t('quickReplies.introduction')}</HelperText>
              <ListGroup dividerInset={SPACING.lg}>
                {items.map(({ id, shortcut, text }) => (
                  <ListItem
                    key={id}
                    title={`/${shortcut}`}
                    titleColor="primaryText"
                    subtitle={getLocalizedText(text, defaultLang)}
                    trailing={
                      <Tag
                        label={t('quickReplies.languageCount', { count: Object.keys(text).length })}
                      />
                    }
                    onPress={() => openEditor(id)}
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
