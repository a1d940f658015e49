import { screen } from '@testing-library/react-native';

import type { Report, ReportTotals } from '@core/api';

import { startFakeBackend } from '../../../../dev/testing/fakeBackend';
import { pressByRole, renderApp } from '../../../../dev/testing/renderApp';

const TOTALS: ReportTotals = {
  from: '2030-03-04',
  to: '2030-03-04',
  revenue: '0',
  wonCount: 0,
  lostCount: 0,
  conversionRate: null,
  medianFirstResponseSeconds: null,
  conversationCount: 1,
  aiOnlyCount: 0,
  aiBookingCount: 0,
  aiRevenue: '0',
  attendedCount: 0,
  noShowCount: 0,
  noShowRate: null,
};

async function renderReport(totals: Partial<ReportTotals>, previous: Partial<ReportTotals> = {}) {
  const backend = await startFakeBackend();
  backend.stubRoute('GET /reports', {
    ...TOTALS,
    ...totals,
    previous: { ...TOTALS, ...previous },
    revenueSeries: [{ ...TOTALS, ...totals }],
    channels: [{ platform: 'whatsapp', conversationCount: 1 }],
    assistant: { handledCount: 0, wonCount: 0, revenue: '0' },
    members: [],
    departments: [],
    lostReasons: [],
    pipeline: [],
    handoffs: [],
    busiestHours: Array(7).fill(Array(24).fill(1)),
  } satisfies Report);
  await renderApp(backend);
  await pressByRole('tab', 'Reports');
  await screen.findByText('Channel mix');
}

it('shows a dash for a rate without data', async () => {
  await renderReport({});

  expect(screen.getByRole('button', { name: /^Conversion/ })).toHaveTextContent(/–/);
  expect(screen.queryByText(/NaN|^0%/)).toBeNull();
});

it('shows changes from the previous period', async () => {
  await renderReport(
    {
      revenue: '150',
      aiRevenue: '50',
      wonCount: 3,
      conversionRate: 0.6,
      medianFirstResponseSeconds: 8,
    },
    { revenue: '100', conversionRate: 0.64, medianFirstResponseSeconds: 11 },
  );

  expect(screen.getByLabelText('Up 50%')).toBeOnTheScreen();
  expect(screen.getByLabelText('Down 4 pts')).toBeOnTheScreen();
  expect(screen.getByText('3 s faster')).toBeOnTheScreen();
});

it('shows no change without a baseline', async () => {
  await renderReport({ revenue: '150', wonCount: 1, conversionRate: 1 });

  expect(screen.queryByLabelText(/^(Up|Down) /)).toBeNull();
});
