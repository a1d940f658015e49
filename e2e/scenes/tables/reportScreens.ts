import moment from 'moment';

import type { ReportRoutes } from '../../../src/shared/types/reportRoutes';
import { chooseLastDay } from '../../support/reports';
import { EMPTY, NO_PERMISSION, scrollToText } from '../steps';
import type { ScreenTable } from '../types';

const formatDaysAgo = (dayCount: number) =>
  moment().subtract(dayCount, 'days').format('YYYY-MM-DD');

export const REPORT_SCREENS: ScreenTable<'Reports' | keyof ReportRoutes> = {
  Reports: {
    scenes: {
      empty: EMPTY,
      noPermission: NO_PERMISSION,
      sample: { user: 'sampleOwner' },
      selectedBar: {
        steps: [page => page.getByRole('slider', { name: 'Revenue over time' }).click()],
      },
      channels: { steps: [scrollToText('Median first response')] },
      team: { steps: [scrollToText(/^Team$/)] },
      pipeline: { steps: [scrollToText('Why deals were lost')] },
      assistant: { steps: [scrollToText('What your AI did')] },
      hours: { steps: [scrollToText('Busiest hours')] },
      rangeSheet: { steps: [/^Date range:/] },
      customRangeSheet: { steps: [page => chooseLastDay(page, '2020-01-01')] },
      departmentSheet: { steps: [/^Department:/] },
      definitionSheet: { steps: [scrollToText(/^Team$/), /^How “Team”/] },
    },
  },
  ReportRecords: {
    getParams: () => ({
      title: 'Revenue',
      definition: 'The value of the deals that were won in these days.',
      query: { figure: 'wonDeals', from: formatDaysAgo(29), to: formatDaysAgo(0) },
    }),
    scenes: { empty: EMPTY, noPermission: NO_PERMISSION },
  },
};
