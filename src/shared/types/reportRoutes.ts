import type { PlatformName } from '../constants';

interface RecordQuery {
  from: string;
  to: string;
  departmentId?: string;
  figure:
    | `${'won' | 'lost' | 'closed' | 'open'}Deals`
    | 'conversations'
    | 'handled'
    | 'aiOnly'
    | 'firstResponses'
    | 'handoffs'
    | 'aiBookings'
    | 'noShows';
  isAi?: boolean;
  memberId?: string;
  lostReason?: string;
  stageId?: string;
  platform?: PlatformName;
  weekday?: number;
  hour?: number;
  handoffReason?: string;
}

export type ReportRoutes = {
  /** `definition` is the figure's one-sentence definition, shown above its records. */
  ReportRecords: { title: string; definition: string; query: RecordQuery };
};
