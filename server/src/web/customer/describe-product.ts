import { isAdultsOnly } from '../../domain/availability.ts';
import { getWeekdayName } from '../../domain/date-format.ts';
import type { Locale } from '../../domain/locale.ts';
import { formatCustomerMoney } from '../../domain/money.ts';
import { buildProductLink } from '../../domain/partner-page.ts';
import { buildMapUrl, formatDuration } from '../../domain/product.ts';
import { capitalizeText } from '../../domain/text.ts';
import { bookingText } from '../../i18n/booking.ts';
import { publicPagesText } from '../../i18n/public-pages.ts';
import type { LocalizedProduct } from '../../modules/catalog/schemas.ts';

// Templates get these descriptions and never the product, which holds commission and selling tips.

export function describeProductCard(product: LocalizedProduct, locale: Locale, slug?: string) {
  const { id, name, zone, durationMinutes } = product;
  // No-break spaces keep `3 h 30 min` on one line of a narrow card.
  const duration = durationMinutes && formatDuration(durationMinutes).replaceAll(' ', '\u00a0');
  return {
    id,
    name,
    url: buildProductLink(`/p/${id}`, { slug, locale }),
    photoUrl: product.photos[0]?.cardUrl,
    category: publicPagesText[locale].categories[product.category],
    facts: duration ? `${zone} · ${duration}` : zone,
    price: formatCustomerMoney(product.priceAdultMxn),
  };
}

function listPrices(product: LocalizedProduct, locale: Locale) {
  const text = publicPagesText[locale];
  const adultPrice = { label: text.adult, amount: formatCustomerMoney(product.priceAdultMxn) };
  if (isAdultsOnly(product)) return [adultPrice];
  const amount = product.priceChildMxn > 0 ? formatCustomerMoney(product.priceChildMxn) : text.free;
  return [adultPrice, { label: text.child(product.maximumChildAge), amount }];
}

function listDetails(product: LocalizedProduct, locale: Locale) {
  const text = { ...bookingText[locale], ...publicPagesText[locale] };
  const { operatingDaysOfWeek, minimumAge } = product;
  const languageNames = new Intl.DisplayNames(locale, { type: 'language' });
  const languages = product.languages.map((code) => languageNames.of(code));
  const days =
    operatingDaysOfWeek.length === 7
      ? text.everyDay
      : capitalizeText(operatingDaysOfWeek.map((day) => getWeekdayName(day, locale)).join(', '));
  return [
    {
      icon: 'calendarOutline',
      title: text.schedule,
      body: `${days}\n${product.slots.join(' · ')}`,
    },
    {
      icon: 'locationOutline',
      title: text.meetingPoint,
      body: product.meetingPoint,
      link: { label: text.openMap, url: buildMapUrl(product) },
    },
    { icon: 'languageOutline', title: text.languages, body: capitalizeText(languages.join(', ')) },
    { icon: 'peopleOutline', title: text.ages, body: minimumAge && text.minimumAge(minimumAge) },
    { icon: 'bagHandleOutline', title: text.whatToBring, body: product.whatToBring.join('\n') },
    {
      icon: 'refreshOutline',
      title: text.cancellationPolicy,
      body: product.cancellationPolicy ?? text.defaultCancellationPolicy,
    },
  ].filter(({ body }) => body);
}

export function describeProduct(product: LocalizedProduct, locale: Locale) {
  return {
    ...describeProductCard(product, locale),
    description: product.description,
    photoUrls: product.photos.map(({ heroUrl }) => heroUrl),
    tags: product.tags.map((tag) => publicPagesText[locale].tags[tag]),
    prices: listPrices(product, locale),
    inclusions: product.inclusions.map(({ label }) => label),
    exclusions: product.exclusions,
    details: listDetails(product, locale),
  };
}
