import React from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useLazyGetDealQuery } from '@core/api';
import type { Deal } from '@core/api';
import { useReportRecordPagesInfiniteQuery } from '@core/api/pagedEndpoints';
import { DealSheet } from '@features/pipeline';
import { AppBar, ContentPlaceholder, PagedList, ScreenContainer, Text } from '@shared/components';
import { SPACING } from '@shared/constants';
import { useSheetState, useToast } from '@shared/hooks';
import type { ScreenProps } from '@shared/types/navigation';

import { RecordRow } from '../components/RecordRow';
import type { ReportRecord } from '../figures.config';
import { useReportFormatters } from '../hooks/useReportFormatters';

export const ReportRecordsScreen: React.FC<ScreenProps<'ReportRecords'>> = ({
  navigation,
  route,
}) => {
  const { title, definition, query } = route.params;
  const { t } = useTranslation('reports');
  const { formatRange } = useReportFormatters();
  const { showApiError } = useToast();
  const recordsQuery = useReportRecordPagesInfiniteQuery(query, {
    refetchOnMountOrArgChange: true,
  });
  const [getDeal] = useLazyGetDealQuery();
  const dealSheet = useSheetState<Deal>();

  const handleRecordPress = ({ dealId, conversationId, appointmentId }: ReportRecord) => {
    if (dealId) {
      getDeal({ id: dealId }).unwrap().then(dealSheet.openSheet, showApiError);
    } else if (conversationId) {
      navigation.navigate('Conversation', { conversationId });
    } else if (appointmentId) {
      navigation.navigate('Appointment', { appointmentId });
    }
  };

  return (
    <ScreenContainer
      header={
        <>
          <AppBar title={title} />
          <View style={styles.description}>
            {query.figure !== 'openDeals' && (
              <Text variant="label" weight="600">
                {formatRange(query)}
              </Text>
            )}
            <Text variant="label" color="textSecondary" maxFontSizeMultiplier={1.4}>
              {definition}
            </Text>
          </View>
        </>
      }>
      <PagedList
        query={recordsQuery}
        dividerInset={68}
        placeholder={
          <ContentPlaceholder
            illustration="chart-box-outline"
            title={t('noRecords.title')}
            message={t('noRecords.message')}
          />
        }
        renderRow={record => <RecordRow record={record} onPress={handleRecordPress} />}
      />
      {dealSheet.subject && (
        <DealSheet key={dealSheet.key} {...dealSheet.sheetProps} deal={dealSheet.subject} />
      )}
    </ScreenContainer>
  );
};

const styles = StyleSheet.create({
  description: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
});
