import type { Locale } from '../../src/domain/locale.ts';
import { normalizeSearchText } from '../../src/domain/text.ts';
import { getCyclicItem } from './demo-context.ts';

// The list lengths of each language are coprime, so a full name repeats only after their product.
const NAMES = {
  en: {
    first: [
      'Grace',
      'Liam',
      'Chloe',
      'Ethan',
      'Priya',
      'Owen',
      'Maya',
      'Felix',
      'Nora',
      'Marcus',
      'Ingrid',
      'Theo',
      'Zoe',
    ],
    last: [
      'Bennett',
      'Okafor',
      'Larsen',
      'Tremblay',
      'Nguyen',
      'Hughes',
      'Rossi',
      'Patel',
      'Brooks',
      'Weber',
      'Sullivan',
      'Tanaka',
      'Dubois',
      'Novak',
      'Hayes',
      'Cohen',
      'Reid',
    ],
  },
  es: {
    first: ['Renata', 'Emilio', 'Lucía', 'Joaquín', 'Ximena', 'Bruno', 'Julieta'],
    last: [
      'Quiroga',
      'Salcedo',
      'Ibarra',
      'Montoya',
      'Peña',
      'Arriaga',
      'Ferreyra',
      'Lozano',
      'Cárdenas',
      'Urrutia',
      'Galván',
    ],
  },
};
const AREA_CODES = ['212', '416', '312', '305', '604', '713', '617'];

export interface Customer {
  name: string;
  phone: string;
  email: string;
  locale: Locale;
}

/** The phone number is in 555-0100 to 555-0199, which is reserved for fiction: it reaches nobody. */
export function createCustomer(name: string, locale: Locale): Customer {
  const hash = [...name].reduce((sum, letter) => (sum * 31 + letter.charCodeAt(0)) % 700, 0);
  const lastDigits = String(hash % 100).padStart(2, '0');
  return {
    name,
    phone: `+1${getCyclicItem(AREA_CODES, hash)}55501${lastDigits}`,
    email: `${normalizeSearchText(name).replaceAll(' ', '.')}@example.com`,
    locale,
  };
}

export function generateCustomer(index: number): Customer {
  const locale = index % 4 === 0 ? 'es' : 'en';
  const { first, last } = NAMES[locale];
  return createCustomer(`${getCyclicItem(first, index)} ${getCyclicItem(last, index)}`, locale);
}
