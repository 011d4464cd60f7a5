import type { InclusionKind } from '../../../src/domain/product.ts';

function createInclusion(kind: InclusionKind, es: string, en: string) {
  return { kind, label: { es, en } };
}

export const INCLUSIONS = {
  lunch: createInclusion('meal', 'Comida', 'Lunch'),
  snacks: createInclusion('meal', 'Botanas', 'Snacks'),
  chefOnBoard: createInclusion('meal', 'Chef a bordo', 'Chef on board'),
  chocolates: createInclusion('meal', 'Chocolates', 'Chocolates'),
  fiveCourses: createInclusion('meal', 'Cinco tiempos', 'Five courses'),
  sevenCourses: createInclusion('meal', 'Siete tiempos', 'Seven courses'),
  fiveStops: createInclusion('meal', 'Cinco paradas', 'Five stops'),
  lobster: createInclusion('meal', 'Langosta', 'Lobster'),
  openBar: createInclusion('drinks', 'Barra libre', 'Open bar'),
  water: createInclusion('drinks', 'Agua fría', 'Cold water'),
  cocktail: createInclusion('drinks', 'Coctel', 'Cocktail'),
  sparklingWine: createInclusion('drinks', 'Vino espumoso', 'Sparkling wine'),
  sixMezcals: createInclusion('drinks', 'Seis mezcales', 'Six mezcals'),
  winePairing: createInclusion('drinks', 'Maridaje', 'Wine pairing'),
  aguasFrescas: createInclusion('drinks', 'Aguas frescas', 'Aguas frescas'),
  snorkel: createInclusion('snorkel', 'Snorkel', 'Snorkel'),
  beachClub: createInclusion('beach', 'Club de playa', 'Beach club'),
  transport: createInclusion('transport', 'Transporte', 'Transport'),
  privateVan: createInclusion('transport', 'Van privada', 'Private van'),
  fuelAndTolls: createInclusion('transport', 'Gasolina y casetas', 'Fuel and tolls'),
  golfCart: createInclusion('transport', 'Carrito de golf', 'Golf cart'),
  guide: createInclusion('guide', 'Guía', 'Guide'),
  driver: createInclusion('guide', 'Chofer bilingüe', 'Bilingual driver'),
  instructor: createInclusion('guide', 'Instructor', 'Instructor'),
  archaeologist: createInclusion('guide', 'Arqueólogo', 'Archaeologist'),
  biologist: createInclusion('guide', 'Bióloga', 'Biologist'),
  admission: createInclusion('ticket', 'Entradas', 'Admission'),
  skipTheLine: createInclusion('ticket', 'Acceso sin fila', 'Skip the line'),
  frontTable: createInclusion('ticket', 'Mesa preferente', 'Front table'),
  boatRide: createInclusion('ticket', 'Paseo en lancha', 'Boat ride'),
  roundTrip: createInclusion('ticket', 'Viaje redondo', 'Round trip'),
  oneWayFlight: createInclusion('ticket', 'Vuelo sencillo', 'One-way flight'),
  diveGear: createInclusion('equipment', 'Equipo de buceo', 'Dive gear'),
  lifeJacket: createInclusion('equipment', 'Chaleco', 'Life jacket'),
  paddleboards: createInclusion('equipment', 'Tablas de remo', 'Paddleboards'),
  helmetAndWetsuit: createInclusion('equipment', 'Casco y neopreno', 'Helmet and wetsuit'),
  kayak: createInclusion('equipment', 'Kayak', 'Kayak'),
  harnessAndHelmet: createInclusion('equipment', 'Arnés y casco', 'Harness and helmet'),
  bicycle: createInclusion('equipment', 'Bicicleta', 'Bicycle'),
  childSeat: createInclusion('equipment', 'Silla infantil', 'Child seat'),
  photos: createInclusion('photos', 'Fotos', 'Photos'),
  liveMusic: createInclusion('music', 'Música en vivo', 'Live music'),
  dj: createInclusion('music', 'DJ', 'DJ'),
  luggage: createInclusion('other', 'Equipaje', 'Luggage'),
  oneBag: createInclusion('other', 'Maleta de 15 kg', '15 kg bag'),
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
  cozumelFerry: { es: 'Ferry a Cozumel', en: 'Ferry to Cozumel' },
  islaMujeresFerry: { es: 'Ferry a Isla Mujeres', en: 'Ferry to Isla Mujeres' },
  cameraPermit: { es: 'Permiso para cámara', en: 'Camera permit' },
  nitrox: { es: 'Nitrox', en: 'Nitrox' },
  bottleService: { es: 'Servicio de botella', en: 'Bottle service' },
  returnTrip: { es: 'Viaje de regreso', en: 'Return trip' },
  admissionFees: { es: 'Entradas', en: 'Admission fees' },
  returnFlight: { es: 'Vuelo de regreso', en: 'Return flight' },
  excessBaggage: { es: 'Exceso de equipaje', en: 'Excess baggage' },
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
