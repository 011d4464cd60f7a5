import { addDays } from '../../../domain/calendar.ts';
import { formatBookingCode } from '../../../domain/text.ts';
import { getManifest, listDepartures } from '../../../modules/check-in/get-manifest.ts';
import { manifestQuerySchema } from '../../../modules/check-in/schemas.ts';
import type { Booking } from '../../../modules/check-in/select-bookings.ts';
import { createDateFilterField, createTable } from '../blocks.ts';
import { definePage, type OperatorContext } from '../define-page.ts';
import type { Link, TableBlock } from '../view.ts';
import { buildBookingsUrl, toSaleStatus } from './booking-parts.ts';

type Departure = Awaited<ReturnType<typeof listDepartures>>[number];

export function sumDepartures(departures: Departure[]) {
  const sumCounts = (name: 'bookingCount' | 'guestCount' | 'checkedInGuestCount') =>
    departures.reduce((total, departure) => total + departure[name], 0);
  return {
    bookingCount: sumCounts('bookingCount'),
    guestCount: sumCounts('guestCount'),
    checkedInGuestCount: sumCounts('checkedInGuestCount'),
  };
}

export function createDepartureTable(
  { text }: OperatorContext,
  date: string,
  departures: Departure[],
): TableBlock {
  const { manifest } = text;
  return createTable(
    { items: departures },
    [
      {
        label: text.sales.departure,
        getValue: (departure) => ({
          text: `${departure.slot} · ${departure.productName}`,
          caption: departure.isClosed
            ? manifest.closedCaption
            : manifest.bookingCount(departure.bookingCount),
          href: buildBookingsUrl({ ...departure, date }),
        }),
      },
      {
        label: manifest.checkedIn,
        isNumeric: true,
        getValue: ({ isClosed, guestCount, checkedInGuestCount }) =>
          isClosed && guestCount === 0
            ? { text: manifest.closed, tone: 'danger' }
            : {
                text: manifest.guestProgress(checkedInGuestCount, guestCount),
                tone: checkedInGuestCount === guestCount ? 'success' : 'neutral',
              },
      },
    ],
    { iconName: 'boat', ...manifest.empty },
  );
}

const departuresPage = definePage({
  path: '/manifest',
  access: 'scanner',
  query: manifestQuerySchema.pick({ date: true }),
  render: async (context) => {
    const { dependencies, operator, locale, text, format, today, query } = context;
    const date = query.date ?? today;
    const departures = await listDepartures(dependencies, operator, { date }, locale);
    const totals = sumDepartures(departures);
    const isAdmin = operator.role === 'admin';
    const dayOptions = [
      { value: addDays(today, -1), label: text.common.yesterday },
      { value: today, label: text.common.today },
      { value: addDays(today, 1), label: text.common.tomorrow },
    ];
    return {
      title: text.sections.manifest,
      subtitle: format.date(date),
      actions: [
        totals.bookingCount > 0 && {
          label: text.manifest.wholeDay,
          href: buildBookingsUrl({ date }),
          iconName: 'listOutline',
        },
        isAdmin && {
          label: text.manifest.closeDeparture,
          href: `/console/manifest/choose?date=${date}`,
        },
      ],
      blocks: [
        isAdmin && {
          type: 'filters',
          fields: [createDateFilterField(text.common.date, date)],
        },
        { type: 'filters', chips: { name: 'date', value: date, options: dayOptions } },
        totals.bookingCount > 0 && {
          type: 'stats',
          items: [
            { label: text.manifest.bookings, value: totals.bookingCount },
            { label: text.manifest.guests, value: totals.guestCount },
            { label: text.manifest.checkedIn, value: totals.checkedInGuestCount, tone: 'success' },
          ],
        },
        createDepartureTable(context, date, departures),
      ],
    };
  },
});

function listBookingActions({ text }: OperatorContext, { id, state }: Booking): Link[] {
  const createLink = (label: string, action: string) => ({
    label,
    href: `/console/sales/${id}/${action}?from=manifest`,
  });
  if (state === 'checked_in') return [];
  const checkInLink = createLink(text.sales.checkIn.action, 'check-in');
  return state === 'paid'
    ? [checkInLink, createLink(text.sales.noShow.action, 'no-show')]
    : [checkInLink];
}

function createBookingTable(context: OperatorContext, bookings: Booking[]): TableBlock {
  const { text, format, operator } = context;
  return createTable({ items: bookings }, [
    {
      label: text.sales.customer,
      getValue: ({ id, customerName, code }) => ({
        text: customerName,
        caption: formatBookingCode(code),
        href: operator.role === 'admin' ? `/console/sales/${id}` : undefined,
      }),
    },
    { label: text.sales.party, getValue: (booking) => format.party(booking) },
    { label: text.common.status, getValue: ({ state }) => toSaleStatus(context, state) },
    { label: text.sales.pickup, getValue: (booking) => booking.pickupLocation },
    { label: text.sales.flight, getValue: (booking) => booking.flightNumber },
    { label: text.sales.notes, getValue: (booking) => booking.notes },
    {
      label: text.common.actions,
      isActions: true,
      getValue: (booking) => listBookingActions(context, booking),
    },
  ]);
}

function listDepartureActions(
  { text: { manifest } }: OperatorContext,
  date: string,
  { productId, slot, isClosed, bookingCount }: Departure,
): Link[] {
  const search = new URLSearchParams({ productId, date, slot });
  const reopenLink = { label: manifest.reopen.action, href: `/console/manifest/reopen?${search}` };
  const closeLink: Link = {
    label: manifest.close.action,
    href: `/console/manifest/close?${search}`,
    variant: 'danger',
  };
  if (!isClosed) return [closeLink];
  // Closing again moves or refunds the bookings that remain on the departure.
  return bookingCount > 0 ? [reopenLink, closeLink] : [reopenLink];
}

const bookingsPage = definePage({
  path: '/manifest/bookings',
  access: 'scanner',
  query: manifestQuerySchema,
  render: async (context) => {
    const { dependencies, operator, locale, text, format, query } = context;
    const { date, departures, bookings } = await getManifest(dependencies, operator, query, locale);
    const tables = departures.map((departure): TableBlock => {
      const { productId, slot, isClosed, bookingCount, guestCount } = departure;
      const departureBookings = bookings.filter(
        (row) => row.productId === productId && row.slot === slot,
      );
      return {
        ...createBookingTable(context, departureBookings),
        title: `${slot} · ${departure.productName}`,
        caption: isClosed
          ? text.manifest.closedCaption
          : `${text.manifest.bookingCount(bookingCount)} · ${text.manifest.guestCount(guestCount)}`,
        actions: operator.role === 'admin' ? listDepartureActions(context, date, departure) : [],
      };
    });
    return {
      title: text.sections.manifest,
      subtitle: format.date(date),
      backUrl: `/console/manifest?date=${date}`,
      isPrintable: bookings.length > 0,
      blocks:
        tables.length > 0
          ? tables
          : [{ type: 'empty-state', iconName: 'boat', ...text.manifest.empty }],
    };
  },
});

export const manifestPages = [departuresPage, bookingsPage];
