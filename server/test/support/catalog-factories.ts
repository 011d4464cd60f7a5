/** A valid body for `POST /operator/products`, with only the required fields. */
export function buildProductBody(overrides: Record<string, unknown> = {}) {
  return {
    name: { es: 'Tres cenotes escondidos', en: 'Three hidden cenotes' },
    description: { es: 'Nada en tres cavernas.', en: 'Swim in three caverns.' },
    meetingPoint: { es: 'Ruta de los Cenotes, km 14', en: 'Cenote Route, km 14' },
    category: 'cenote',
    zone: 'Puerto Morelos',
    lat: 20.8653,
    lng: -87.0322,
    priceAdultMxn: 190_000,
    priceChildMxn: 120_000,
    commissionType: 'percent',
    commissionValue: 12,
    slots: ['08:30', '13:00'],
    ...overrides,
  };
}
