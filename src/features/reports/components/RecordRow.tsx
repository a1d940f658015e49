import React from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '@core/i18n/useFormatters';
import { Avatar, ListItem } from '@shared/components';

import type { ReportRecord } from '../figures.config';
import { useReportFormatters } from '../hooks/useReportFormatters';

interface RecordRowProps {
  record: ReportRecord;
  onPress(record: ReportRecord): void;
}

export const RecordRow: React.FC<RecordRowProps> = ({ record, onPress }) => {
  const { t } = useTranslation('pipeline');
  const { formatDate } = useFormatters();
  const { formatAmount, formatSeconds } = useReportFormatters();
  const details = [
    record.dealTitle,
    record.dealStatus === 'lost' && t('statuses.lost'),
    formatDate(record.time),
  ];
  const responseTime =
    typeof record.responseSeconds === 'number' ? formatSeconds(record.responseSeconds) : undefined;
  return (
    <ListItem
      title={record.customerName}
      subtitle={details.filter(Boolean).join(' · ')}
      value={record.dealValue ? formatAmount(record.dealValue) : responseTime}
      leading={
        <Avatar
          customerId={record.customerId}
          name={record.customerName}
          platform={record.platform ?? undefined}
          size={40}
        />
      }
      onPress={() => onPress(record)}
    />
  );
};
