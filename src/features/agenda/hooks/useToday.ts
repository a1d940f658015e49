import { useFormatters } from '@core/i18n/useFormatters';
import { DATE_FORMAT } from '@core/services/dateTimePicker';
import { useCurrentTime } from '@shared/hooks';

export function useToday(): string {
  return useFormatters().toWorkspaceTime(useCurrentTime()).format(DATE_FORMAT);
}
