import moment from 'moment-timezone';
import type { MomentInput } from 'moment-timezone';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '../services/ServicesContext';
import { useWorkspace } from '../session/sessionHooks';

const MIN_ROUNDED_AMOUNT = 100_000;

/** Formats times in the workspace's time zone, whatever the phone's, and money in its currency. */
export function useFormatters() {
  const { t } = useTranslation();
  const { locale } = useServices();
  const { timeZone, currency } = useWorkspace();

  return useMemo(() => {
    const toWorkspaceTime = (time: MomentInput) => moment(time).tz(timeZone);
    const formatTime = (time: MomentInput) =>
      toWorkspaceTime(time).format(locale.uses24HourClock ? 'HH:mm' : 'h:mm A');
    const countDaysAgo = (time: MomentInput) =>
      toWorkspaceTime(Date.now()).startOf('day').diff(toWorkspaceTime(time).startOf('day'), 'days');

    /** "5 Mar", with the year unless it is the current one. */
    const formatDate = (time: MomentInput, pattern = 'D MMM') => {
      const date = toWorkspaceTime(time);
      return date.format(date.isSame(Date.now(), 'year') ? pattern : `${pattern} YYYY`);
    };

    /** "Today", "Yesterday", "Tomorrow" or "Friday 5 March". */
    const formatDay = (time: MomentInput) => {
      const relativeDays: Record<number, string> = {
        [-1]: t('tomorrow'),
        0: t('today'),
        1: t('yesterday'),
      };
      return relativeDays[countDaysAgo(time)] ?? formatDate(time, 'dddd D MMMM');
    };

    const formatTimeOrDate = (time: MomentInput) =>
      countDaysAgo(time) === 0 ? formatTime(time) : formatDate(time);

    /** `isCompact` omits the decimals of a whole or very large amount. */
    const formatMoney = (amount: string | number, { isCompact = false } = {}) => {
      const digits =
        isCompact && (Number.isInteger(Number(amount)) || Number(amount) >= MIN_ROUNDED_AMOUNT)
          ? { minimumFractionDigits: 0, maximumFractionDigits: 0 }
          : {};
      return Number(amount).toLocaleString(locale.languageTag, {
        style: 'currency',
        currency,
        ...digits,
      });
    };

    /** "45 min", "2 h" or "2 h 30 min". */
    const formatDuration = (totalMinutes: number) => {
      const hours = Math.floor(totalMinutes / 60);
      const minutes = totalMinutes % 60;
      if (hours === 0) {
        return t('duration.minutes', { minutes });
      }
      return minutes === 0
        ? t('duration.hours', { hours })
        : t('duration.hoursAndMinutes', { hours, minutes });
    };

    /** Only the largest unit: "4 min", "23 h" or "6 d". */
    const formatApproximateDuration = (milliseconds: number) => {
      const duration = moment.duration(milliseconds);
      if (duration.asHours() > 48) {
        return t('duration.days', { days: Math.floor(duration.asDays()) });
      }
      const minutes = Math.max(1, Math.floor(duration.asMinutes()));
      return formatDuration(minutes < 60 ? minutes : minutes - (minutes % 60));
    };

    return {
      toWorkspaceTime,
      formatTime,
      formatDate,
      formatDay,
      formatTimeOrDate,
      formatMoney,
      formatDuration,
      formatApproximateDuration,
    };
  }, [currency, locale, t, timeZone]);
}
