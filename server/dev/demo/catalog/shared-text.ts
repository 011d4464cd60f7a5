import type { InclusionKind } from '../../../src/domain/product.ts';

export function createInclusion(kind: InclusionKind, es: string, en: string) {
  return { kind, label: { es, en } };
}

export const INCLUSIONS = {
  breakfast: createInclusion('meal', 'Desayuno', 'Breakfast'),
  lunch: createInclusion('meal', 'Comida', 'Lunch'),
  snacks: createInclusion('meal', 'Botanas', 'Snacks'),
  openBar: createInclusion('drinks', 'Barra libre', 'Open bar'),
  water: createInclusion('drinks', 'Agua fría', 'Cold water'),
  cocktail: createInclusion('drinks', 'Coctel', 'Cocktail'),
  snorkel: createInclusion('snorkel', 'Snorkel', 'Snorkel'),
  beachClub: createInclusion('beach', 'Club de playa', 'Beach club'),
  transport: createInclusion('transport', 'Transporte', 'Transport'),
  guide: createInclusion('guide', 'Guía', 'Guide'),
  driver: createInclusion('guide', 'Chofer bilingüe', 'Bilingual driver'),
  admission: createInclusion('ticket', 'Entradas', 'Admission'),
  diveGear: createInclusion('equipment', 'Equipo de buceo', 'Dive gear'),
  lifeJacket: createInclusion('equipment', 'Chaleco', 'Life jacket'),
  photos: createInclusion('photos', 'Fotos', 'Photos'),
  liveMusic: createInclusion('music', 'Música en vivo', 'Live music'),
  dj: createInclusion('music', 'DJ', 'DJ'),
};

export const EXCLUSIONS = {
  tips: { es: 'Propinas', en: 'Tips' },
  transport: { es: 'Transporte desde el hotel', en: 'Transport from the hotel' },
  photos: { es: 'Fotos y video', en: 'Photos and video' },
  alcohol: { es: 'Bebidas alcohólicas', en: 'Alcoholic drinks' },
  extraDrinks: { es: 'Bebidas adicionales', en: 'Additional drinks' },
  meals: { es: 'Alimentos', en: 'Meals' },
  dockFee: { es: 'Derecho de muelle, se paga en la marina', en: 'Dock fee, paid at the marina' },
  marineParkFee: { es: 'Brazalete del parque marino', en: 'Marine park wristband' },
};

export const PACKING_ITEMS = {
  swimsuit: { es: 'Traje de baño y toalla', en: 'Swimsuit and towel' },
  sunscreen: { es: 'Bloqueador biodegradable', en: 'Reef-safe sunscreen' },
  hat: { es: 'Sombrero y lentes de sol', en: 'Hat and sunglasses' },
  walkingShoes: { es: 'Calzado cómodo', en: 'Comfortable shoes' },
  waterShoes: { es: 'Zapatos para agua', en: 'Water shoes' },
  dryClothes: { es: 'Un cambio de ropa', en: 'A change of clothes' },
  repellent: { es: 'Repelente de insectos', en: 'Insect repellent' },
  lightJacket: { es: 'Un suéter ligero', en: 'A light jacket' },
  photoId: { es: 'Identificación con foto', en: 'Photo ID' },
  diveCard: { es: 'Certificación de buceo', en: 'Dive certification card' },
  smartCasual: { es: 'Ropa casual elegante', en: 'Smart casual clothes' },
};

export const CANCELLATION_POLICIES = {
  flexible: {
    es: 'Reembolso completo hasta 24 horas antes. Después no hay reembolso.',
    en: 'Full refund until 24 hours before. No refund after that.',
  },
  weather: {
    es: 'Reembolso completo hasta 24 horas antes. Si el clima obliga a cancelar, eliges otra fecha o el reembolso.',
    en: 'Full refund until 24 hours before. If the weather cancels the trip, choose another date or a refund.',
  },
  strict: {
    es: 'Reembolso completo hasta 72 horas antes. Después puedes cambiar la fecha una vez, si hay lugar.',
    en: 'Full refund until 72 hours before. After that you can change the date once, if there is room.',
  },
  transfer: {
    es: 'Reembolso completo hasta 12 horas antes. Si tu vuelo cambia, movemos el traslado sin costo.',
    en: 'Full refund until 12 hours before. If your flight changes, we move the transfer for free.',
  },
};
