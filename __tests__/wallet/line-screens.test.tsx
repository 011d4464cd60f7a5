import { screen } from '@testing-library/react-native';
import { CarryOverScreen } from '@/app/wallet/carry-over-screen';
import { PayoutLinesScreen } from '@/app/wallet/payout-lines-screen';
import { PendingCheckInsScreen } from '@/app/wallet/pending-check-ins-screen';
import type { PendingLine } from '@/store/api/wallet';
import { mockApi } from '../support/mock-api';
import { pressControl } from '../support/press-control';
import { renderScreen } from '../support/render';
import { createLine, createLinePage, createPendingLine } from './fixtures';

describe('the sales waiting for check-in', () => {
  const REPORT_PATH = '/sales/sale-1/missing-check-in-report';

  function mockPendingLines(lines: PendingLine[]) {
    mockApi.onGet('/wallet/pending-lines').reply(200, createLinePage(lines));
  }

  async function reportOverdueSale() {
    mockPendingLines([createPendingLine({ isOverdue: true })]);
    await renderScreen(PendingCheckInsScreen);
    await pressControl('Report missing check-in');
    await pressControl('Yes, send report');
  }

  it('offers no report before the date has passed', async () => {
    mockPendingLines([createPendingLine()]);
    await renderScreen(PendingCheckInsScreen);

    await screen.findByText('Emily Carter');

    expect(screen.queryByRole('button', { name: 'Report missing check-in' })).not.toBeOnTheScreen();
  });

  it('marks an overdue sale as reported', async () => {
    mockApi.onPost(REPORT_PATH).reply(() => {
      const reportedAt = '2027-01-13T15:00:00.000Z';
      mockPendingLines([
        createPendingLine({ isOverdue: true, missingCheckInReportedAt: reportedAt }),
      ]);
      return [200, { reportedAt }];
    });

    await reportOverdueSale();

    expect(await screen.findByText('Reported · we’re looking into it')).toBeOnTheScreen();
  });

  it('explains a refused report', async () => {
    mockApi.onPost(REPORT_PATH).reply(409, { code: 'sale_not_overdue' });

    await reportOverdueSale();

    expect(await screen.findByRole('alert')).toHaveTextContent(/no longer waiting for check-in/);
  });

  it('has an empty state', async () => {
    mockPendingLines([]);

    await renderScreen(PendingCheckInsScreen);

    expect(await screen.findByText('Nothing waiting')).toBeOnTheScreen();
  });
});

describe("a pay date's lines", () => {
  const params = { from: '2027-01-22', to: '2027-01-22' };

  it("shows the server's total while pages remain", async () => {
    mockApi
      .onGet('/wallet/lines', { params: expect.objectContaining(params) })
      .reply(({ params: { cursor } }) =>
        cursor ? [500] : [200, { items: [createLine()], nextCursor: 'next', totalMxn: 95_000 }],
      );

    await renderScreen(PayoutLinesScreen, { params });

    expect(await screen.findByText('$950 MXN')).toBeOnTheScreen();
  });

  it('shows a failure instead of an empty list', async () => {
    mockApi.onGet('/wallet/lines').reply(500);

    await renderScreen(PayoutLinesScreen, { params });

    expect(await screen.findByRole('button', { name: 'Try again' })).toBeOnTheScreen();
  });
});

it('totals a negative balance', async () => {
  const adjustment = createLine({ id: 'line-2', kind: 'adjustment', amountMxn: -50_000 });
  mockApi.onGet('/wallet/carry-over-lines').reply(200, createLinePage([createLine(), adjustment]));

  await renderScreen(CarryOverScreen);

  expect(await screen.findByText('−$200 MXN')).toBeOnTheScreen();
});
