import { normalizeSearchText } from '@domain/text';
import type { Product, ProductPhoto, SlotAvailability } from '@/store/api/catalog';
import { createPage, mockApi } from '../support/mock-api';

/** 1,500 MXN an adult and 900 a child, with 10% commission. */
export function createProduct(overrides: Partial<Product> = {}): Product {
  const { id = 'product-1', name = 'Isla Mujeres by catamaran' } = overrides;
  return {
    id,
    name,
    description: 'A day of sailing and reef.',
    meetingPoint: 'Marina Punta Norte, pier 2',
    category: 'catamaran',
    zone: 'Cancún',
    lat: 21.1441,
    lng: -86.7874,
    priceAdultMxn: 150_000,
    priceChildMxn: 90_000,
    commissionType: 'percent',
    commissionValue: 10,
    slots: ['09:00', '14:00'],
    operatingDaysOfWeek: [1, 2, 3, 4, 5, 6, 7],
    closedDates: [],
    cutoffMinutes: 0,
    slotCapacity: null,
    durationMinutes: 420,
    languages: [],
    tags: [],
    partnerTypes: [],
    minimumAge: null,
    maximumChildAge: null,
    inclusions: [],
    exclusions: [],
    whatToBring: [],
    sellingTips: [],
    instructions: null,
    cancellationPolicy: null,
    photos: [],
    pageUrl: `https://sacbe.test/p/${id}`,
    active: true,
    searchTitle: normalizeSearchText(name),
    searchText: normalizeSearchText(name),
    createdAt: '2027-01-01T12:00:00.000Z',
    updatedAt: '2027-01-01T12:00:00.000Z',
    ...overrides,
  };
}

export function createPhoto(id: string): ProductPhoto {
  const url = `https://sacbe.test/files/${id}`;
  return { id, cardUrl: `${url}-card`, heroUrl: `${url}-hero`, placeholderHash: 'AAAA' };
}

/** The name that begins a product card's accessibility label. */
export function getProductName(card: { props: { accessibilityLabel?: string } }) {
  return card.props.accessibilityLabel?.split(',')[0];
}

interface MockCatalogOptions {
  favouriteIds?: string[];
  recentlySoldIds?: string[];
  availability?: SlotAvailability[];
}

/** Answers the catalog's requests, and keeps the favourites that the app adds and removes. */
export function mockCatalog(
  products: Product[],
  { favouriteIds = [], recentlySoldIds = [], availability = [] }: MockCatalogOptions = {},
): void {
  const favourites = new Set(favouriteIds);
  const getProductId = (url = '') => url.replace('/favourites/', '');
  mockApi.onGet('/catalog').reply(200, { segments: [{ version: 'version-1', products }] });
  mockApi.onGet(/\/availability$/).reply(200, createPage(availability));
  mockApi.onGet('/recently-sold-products').reply(200, { productIds: recentlySoldIds });
  mockApi.onGet('/favourites').reply(() => [200, { productIds: [...favourites] }]);
  mockApi.onPut(/^\/favourites\//).reply(({ url }) => {
    favourites.add(getProductId(url));
    return [204];
  });
  mockApi.onDelete(/^\/favourites\//).reply(({ url }) => {
    favourites.delete(getProductId(url));
    return [204];
  });
}
