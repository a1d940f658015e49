import moment from 'moment-timezone';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '@core/i18n/useFormatters';
import { useServices } from '@core/services/ServicesContext';
import { useWorkspace } from '@core/session/sessionHooks';

import type { DateRange } from '../services/dateRange';

const NO_DATA = '–';

export function useReportFormatters() {
  const { t } = useTranslation('reports');
  const { languageTag } = useServices().locale;
  const { timeZone } = useWorkspace();
  const { formatDate, formatMoney, formatDuration, formatApproximateDuration } = useFormatters();

  const formatLocalDate = (date: string) => formatDate(moment.tz(date, timeZone));

  const formatRange = ({ from, to }: DateRange) => {
    if (from === to) {
      return formatLocalDate(from);
    }
    const start = moment.utc(from);
    const startText = start.isSame(moment.utc(to), 'year')
      ? start.format('D MMM')
      : formatLocalDate(from);
    return `${startText} – ${formatLocalDate(to)}`;
  };

  const formatSeconds = (value: number | null | undefined) => {
    if (typeof value !== 'number') {
      return NO_DATA;
    }
    const seconds = Math.round(value);
    if (seconds < 60) {
      return t('seconds', { seconds });
    }
    const minutes = Math.round(seconds / 60);
    return minutes < 10 * 60 ? formatDuration(minutes) : formatApproximateDuration(seconds * 1000);
  };

  return {
    formatSeconds,
    formatRange,
    formatAmount: (amount: string | number) =>
      formatMoney(Number(amount).toFixed(2), { isCompact: true }),
    formatCount: (count: number) => count.toLocaleString(languageTag),
    formatRate: (rate: number | null | undefined) =>
      typeof rate === 'number' && Number.isFinite(rate)
        ? rate.toLocaleString(languageTag, {
            style: 'percent',
            maximumFractionDigits: rate < 0.01 ? 2 : 0,
          })
        : NO_DATA,
  };
}
