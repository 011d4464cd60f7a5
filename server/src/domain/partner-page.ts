import { addDays, toCancunDate } from './calendar.ts';
import { createLineParser } from './input.ts';
import type { Locale } from './locale.ts';

export const MAX_DISPLAY_NAME_LENGTH = 40;

/** Longer than the booking window, because travellers plan before a date goes on sale. */
const MAX_INQUIRY_DAYS = 365;

export const parseDisplayName = createLineParser(MAX_DISPLAY_NAME_LENGTH);

/** The first and the last date, inclusive, that a traveller may ask about at `now`. */
export function getInquiryWindow(now: Date): { from: string; to: string } {
  const today = toCancunDate(now);
  return { from: today, to: addDays(today, MAX_INQUIRY_DAYS) };
}

/** With `slug` the page takes inquiries for that partner; without `locale` it follows the browser. */
export function buildProductLink(
  pageUrl: string,
  { slug, locale }: { slug?: string; locale?: Locale },
): string {
  const query = [slug && `partner=${slug}`, locale && `lang=${locale}`].filter(Boolean).join('&');
  return query ? `${pageUrl}?${query}` : pageUrl;
}
