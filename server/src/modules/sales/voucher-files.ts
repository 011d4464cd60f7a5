import ical from 'ical-generator';
import QRCode from 'qrcode';
import sharp from 'sharp';
import { addMilliseconds, MINUTE_MS, toInstant } from '../../domain/calendar.ts';
import type { BookingDescription } from './describe-booking.ts';
import type { Booking } from './read-booking.ts';

const DEFAULT_DURATION_MINUTES = 120;
const QR_WIDTH_PIXELS = 492;

/** An opaque PNG with a white margin, so that it also scans in a mail app's dark mode. */
export async function renderVoucherQr(qrPayload: string): Promise<Buffer> {
  // sharp rasterizes on a worker thread; qrcode's own PNG encoder blocks the event loop.
  const svg = await QRCode.toString(qrPayload, {
    type: 'svg',
    errorCorrectionLevel: 'Q',
    margin: 4,
    width: QR_WIDTH_PIXELS,
  });
  return sharp(Buffer.from(svg)).removeAlpha().toColourspace('b-w').png().toBuffer();
}

export function buildCalendarFile(
  { sale, product, voucher }: Booking,
  description: BookingDescription,
) {
  const start = toInstant(sale.date, sale.slot);
  const durationMs = (product.durationMinutes ?? DEFAULT_DURATION_MINUTES) * MINUTE_MS;
  const calendar = ical({ prodId: { company: 'Sacbé', product: 'Voucher' } });
  calendar.createEvent({
    // The same id with a greater sequence makes a calendar move the event of a rescheduled sale.
    id: sale.id,
    sequence: voucher?.deliveryNumber,
    stamp: voucher?.queuedAt,
    start,
    end: addMilliseconds(start, durationMs),
    summary: description.productName,
    location: description.location.name,
    description: [description.code, description.instructions, description.linkUrl].join('\n\n'),
    url: description.linkUrl,
  });
  return {
    filename: `${description.code}.ics`,
    contentType: 'text/calendar; charset=utf-8',
    content: calendar.toString(),
  };
}
