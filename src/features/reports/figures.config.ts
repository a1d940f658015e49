import type { GetReportApiArg, ListReportRecordsApiArg, PageReportRecord, Report } from '@core/api';

/** The translation key of each figure's name, by its key under `definitions`. */
export const FIGURE_NAMES = {
  revenue: 'revenue.title',
  firstResponse: 'firstResponse.title',
  conversion: 'conversion.title',
  channels: 'channels.title',
  chats: 'team.chats',
  reply: 'team.reply',
  won: 'team.won',
  lostReasons: 'lostReasons.title',
  pipeline: 'pipeline.title',
  weighted: 'pipeline.weighted',
  aiHandled: 'ai.handled',
  aiBookings: 'ai.bookings',
  aiRevenue: 'ai.revenue',
  handoffs: 'ai.handoffs',
  busiestHours: 'busiestHours.title',
  noShows: 'noShows.title',
} as const;

export type Figure = keyof typeof FIGURE_NAMES;

/** Its dates and department, where given, replace the report's. */
export type RecordFilter = Omit<ListReportRecordsApiArg, 'from' | 'to'> & Partial<GetReportApiArg>;

export type ReportRecord = PageReportRecord['items'][number];

export interface ReportSectionProps {
  report: Report;
  /** `title` defaults to the figure's name. */
  onRecordsOpen(figure: Figure, filter: RecordFilter, title?: string): void;
}
