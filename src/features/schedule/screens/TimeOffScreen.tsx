import React from 'react';
import { useTranslation } from 'react-i18next';

import { useListTimeOffQuery } from '@core/api';
import { ExpiredPlanBanner } from '@features/planStatus';
import {
  AppBar,
  Button,
  ContentPlaceholder,
  QueryBoundary,
  ScreenContainer,
  ScreenScrollView,
} from '@shared/components';
import type { ScreenProps } from '@shared/types/navigation';

import { TimeOffCard } from '../components/TimeOffCard';

export const TimeOffScreen: React.FC<ScreenProps<'TimeOff'>> = ({ navigation }) => {
  const { t } = useTranslation(['schedule', 'common']);
  const timeOffQuery = useListTimeOffQuery();
  const handleAdd = () => navigation.navigate('TimeOffEditor');
  return (
    <ScreenContainer
      header={
        <AppBar
          title={t('timeOff.title')}
          trailing={<Button variant="text" label={t('common:add')} onPress={handleAdd} />}
        />
      }>
      <ExpiredPlanBanner />
      <QueryBoundary query={timeOffQuery}>
        {({ items }) =>
          items.length === 0 ? (
            <ContentPlaceholder
              illustration="beach"
              tone="hot"
              title={t('timeOff.emptyTitle')}
              message={t('timeOff.emptyMessage')}
              action={{ label: t('timeOff.add'), icon: 'plus', onPress: handleAdd }}
            />
          ) : (
            <ScreenScrollView>
              {items.map(timeOff => (
                <TimeOffCard key={timeOff.id} timeOff={timeOff} />
              ))}
            </ScreenScrollView>
          )
        }
      </QueryBoundary>
    </ScreenContainer>
  );
};
