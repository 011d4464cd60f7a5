import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import * as Clipboard from 'expo-clipboard';
import { Linking } from 'react-native';
import { getPayDate } from '@domain/calendar';
import { formatDate } from '@domain/date-format';
import { PaymentQrScreen } from '@/app/sales/payment-qr-screen';
import { SaleScreen } from '@/app/sales/sale-screen';
import { getRequestBodies, mockApi } from '../support/mock-api';
import { pressControl } from '../support/press-control';
import { getCurrentRoute, renderScreen } from '../support/render';
import { createSale, getDateFromToday } from './sale-fixtures';

const PAID = {
  state: 'paid',
  voucher: { id: 'voucher-1', qrPayload: 'payload', deliveryState: 'failed', sentAt: null },
};

async function openSale(overrides = {}, component = SaleScreen) {
  mockApi.onGet('/sales/sale-1').reply(200, createSale(overrides));
  const result = await renderScreen(component, {
    params: { saleId: 'sale-1' },
    routeNames: ['NewSale', 'ProductPicker'],
  });
  await screen.findByText(/3,000/);
  return result;
}

const getOpenedUrl = () => decodeURIComponent(Linking.openURL.mock.calls[0][0]);

describe('a sale that awaits payment', () => {
  it("sends the link by WhatsApp in the customer's language", async () => {
    await openSale({ customerLocale: 'es', customerProductName: 'Isla Mujeres en catamarán' });
    await pressControl('Send via WhatsApp');
    expect(getOpenedUrl()).toMatch(
      /^https:\/\/wa\.me\/12125550123\?text=¡Hola, Emily!.*en catamarán.*2 adultos.*MX\$3,000.*\/pay\/token$/s,
    );
  });

  it('copies the message when WhatsApp cannot open', async () => {
    await openSale();
    Linking.openURL.mockRejectedValue(new Error('No activity found'));
    await pressControl('Send via WhatsApp');
    await waitFor(() =>
      expect(Clipboard.setStringAsync).toHaveBeenCalledWith(expect.stringContaining('/pay/token')),
    );
  });

  it('shares the link through the system sheet', async () => {
    const { services } = await openSale();
    await pressControl('Share');
    expect(services.shareText).toHaveBeenCalledWith(expect.stringContaining('/pay/token'));
  });

  it('shows no commission beside the QR', async () => {
    await openSale({}, PaymentQrScreen);
    expect(screen.queryByText(/earn|commission|\$300/i)).not.toBeOnTheScreen();
  });

  it('shows no commission or payout while commission is hidden', async () => {
    await openSale();
    await pressControl('Hide commission');
    expect(screen.queryByText(/earn|commission|payout|\$300/i)).not.toBeOnTheScreen();
  });

  it('is cancelled after a confirmation', async () => {
    await openSale();
    const cancelledSale = createSale({ state: 'cancelled' });
    mockApi.onPost('/sales/sale-1/cancel').reply(200, cancelledSale);
    mockApi.onGet('/sales/sale-1').reply(200, cancelledSale);
    await pressControl('Cancel sale');
    await pressControl('Yes, cancel it');
    expect(await screen.findByText(/The link was cancelled/)).toBeOnTheScreen();
  });
});

describe('a sale past its expiry', () => {
  const OVERDUE = { expiresAt: new Date(Date.now() - 1000).toISOString() };

  it('acceptance check 6: shows as expired before the server stores that state', async () => {
    await openSale(OVERDUE);
    expect(screen.getByText('Expired')).toBeOnTheScreen();
  });

  it('can be created again with the same customer', async () => {
    await openSale(OVERDUE);
    await pressControl('Create again');
    expect(getCurrentRoute().params).toMatchObject({
      productId: 'product-1',
      prefill: { customerName: 'Emily Carter', slot: '09:00' },
    });
  });
});

describe('a paid sale', () => {
  it('cannot be cancelled', async () => {
    await openSale(PAID);
    expect(screen.queryByRole('button', { name: 'Cancel sale' })).not.toBeOnTheScreen();
  });

  it('resends the voucher to a corrected address', async () => {
    await openSale(PAID);
    mockApi.onPost('/sales/sale-1/voucher/resend').reply(200, createSale(PAID));
    await pressControl(/The voucher didn’t arrive/);
    fireEvent.changeText(await screen.findByLabelText('Email'), 'emily.carter@example.com');
    await pressControl('Send voucher');
    await screen.findByText('The voucher is on its way');
    expect(getRequestBodies('post', '/sales/sale-1/voucher/resend')).toEqual([
      { customerEmail: 'emily.carter@example.com' },
    ]);
  });

  it('reports a missing check-in once its date has passed', async () => {
    await openSale({ ...PAID, date: getDateFromToday(-1) });
    mockApi.onPost('/sales/sale-1/missing-check-in-report').reply(200, {});
    await pressControl('Report missing check-in');
    await pressControl('Yes, send report');
    expect(await screen.findByText('Report sent')).toBeOnTheScreen();
  });

  it('promises no past pay date while its check-in is overdue', async () => {
    const date = getDateFromToday(-30);
    await openSale({ ...PAID, date });
    const missedPayDate = formatDate(getPayDate(date), 'en', 'weekdayDayMonth');
    expect(screen.queryByText(missedPayDate)).not.toBeOnTheScreen();
  });

  it("opens the customer's WhatsApp chat with the booking code", async () => {
    await openSale(PAID);
    await pressControl('Message on WhatsApp');
    expect(getOpenedUrl()).toMatch(/^https:\/\/wa\.me\/12125550123\?text=Hi Emily!.*K7M4-Q9XT/);
  });

  it('requests a change from support with the booking code', async () => {
    await openSale(PAID);
    await pressControl('Request a change');
    expect(getOpenedUrl()).toMatch(/^https:\/\/wa\.me\/529985550100\?text=.*K7M4-Q9XT/);
  });

  it('starts another sale for the same customer at the product picker', async () => {
    await openSale(PAID);
    await pressControl('Sell another to this customer');
    expect(getCurrentRoute()).toMatchObject({
      name: 'ProductPicker',
      params: { prefill: { customerPhone: '+12125550123' } },
    });
  });
});

it.each([
  ['paid', 'awaiting_check_in', /paid on the Friday of the week after check-in/],
  ['checked_in', 'scheduled', /is paid on Friday 22 Jan/],
  ['checked_in', 'held', /Add your CLABE to receive this commission/],
  ['no_show', 'no_show', /No commission: the customer didn’t show up/],
  ['refunded', 'reversed', /deducted from a later payout/],
])('explains the commission of a %s sale with status %s', async (state, status, expectedText) => {
  await openSale({ state, commissionStatus: { status, payoutId: null, payDate: '2027-01-22' } });
  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});
