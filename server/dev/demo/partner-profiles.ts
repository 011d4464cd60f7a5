import type { PayoutProfile } from '../../src/db/schema/payout-profiles.ts';
import type { PartnerType } from '../../src/domain/partner.ts';
import { CATAMARANS } from './catalog/catamarans.ts';
import { CENOTES } from './catalog/cenotes.ts';
import type { DemoProduct } from './catalog/demo-product.ts';
import { NIGHTLIFE } from './catalog/nightlife.ts';
import { RESTAURANTS } from './catalog/restaurants.ts';
import { TOURS } from './catalog/tours.ts';
import { TRANSFERS } from './catalog/transfers.ts';
import type { PartnerKey } from './test-logins.ts';

export interface DemoIdentity {
  legalName: string;
  curp: string;
  /** Absent while the submission is pending. */
  decision?: { state: 'approved' } | { state: 'rejected'; reason: string };
}

export interface PartnerProfile {
  name: string;
  partnerType: PartnerType;
  zone: string;
  identity?: DemoIdentity;
  payoutProfile?: Partial<Omit<PayoutProfile, 'userId'>>;
  favourites?: DemoProduct[];
  /** The number of sales in the current week, then in each earlier one. */
  weeklySaleCounts?: number[];
}

const APPROVAL = { state: 'approved' } as const;

export const PARTNER_PROFILES: Record<PartnerKey, PartnerProfile> = {
  concierge: {
    name: 'Valeria Ríos',
    partnerType: 'concierge',
    zone: 'Cancún',
    identity: { legalName: 'Valeria Ríos Canul', curp: 'RICV920314MQRSNL04', decision: APPROVAL },
    payoutProfile: {
      clabe: '012691015000097719',
      wantsCfdi: true,
      rfc: 'RICV920314KA5',
      taxLegalName: 'VALERIA RÍOS CANUL',
      taxRegime: '626',
      taxPostalCode: '77500',
    },
    favourites: [
      TOURS.chichenItza,
      CENOTES.hiddenCenotes,
      RESTAURANTS.lagoonDinner,
      CATAMARANS.islaMujeres,
    ],
    weeklySaleCounts: [5, 8, 6, 7, 9, 7, 4, 5, 4, 3, 2],
  },
  driver: {
    name: 'Raúl Herrera',
    partnerType: 'driver',
    zone: 'Cancún',
    identity: { legalName: 'Raúl Herrera Pech', curp: 'HEPR850722HQRRCB04', decision: APPROVAL },
    payoutProfile: { clabe: '072691010448206314' },
    favourites: [RESTAURANTS.tacoWalk, CENOTES.zipLines, TRANSFERS.airportTransfer],
    weeklySaleCounts: [3, 3, 2, 3, 2, 2, 1, 2],
  },
  guide: {
    name: 'Itzel Canché',
    partnerType: 'guide',
    zone: 'Tulum',
    identity: { legalName: 'Itzel Canché Uc', curp: 'CAUI900505MYNHCT00', decision: APPROVAL },
    favourites: [TOURS.coba, CENOTES.caveRiver, TOURS.tulumRuins],
    weeklySaleCounts: [2, 3, 2],
  },
  creator: {
    name: 'Camila Solís',
    partnerType: 'creator',
    zone: 'Playa del Carmen',
    identity: { legalName: 'Camila Solís Luna', curp: 'SOLC970918MDFLNM09', decision: APPROVAL },
    payoutProfile: { clabe: '002691070155238407', wantsCfdi: true },
    favourites: [
      NIGHTLIFE.beachBonfire,
      RESTAURANTS.jungleDinner,
      CATAMARANS.elCielo,
      TOURS.pinkLagoon,
    ],
    weeklySaleCounts: [2, 2, 3, 1, 2, 1],
  },
  agency: {
    name: 'Fernanda Alcalá',
    partnerType: 'agency',
    zone: 'Playa del Carmen',
    identity: {
      legalName: 'Fernanda Alcalá Montes',
      curp: 'AAMF800129MJCLNR07',
      decision: APPROVAL,
    },
    payoutProfile: {
      clabe: '014691065509134273',
      wantsCfdi: true,
      rfc: 'AAMF800129QW2',
      taxLegalName: 'FERNANDA ALCALÁ MONTES',
      taxRegime: '612',
      taxPostalCode: '77710',
    },
    weeklySaleCounts: [2, 3, 3, 2, 2, 2],
  },
  teamOwner: {
    name: 'Andrés Cetina',
    partnerType: 'sales_team',
    zone: 'Cancún',
    identity: { legalName: 'Andrés Cetina Torres', curp: 'CETA830611HQRTRN06', decision: APPROVAL },
    payoutProfile: { clabe: '021691040611782055' },
    weeklySaleCounts: [3, 2, 3, 2, 1, 2],
  },
  teamMember: {
    name: 'Diego Mena',
    partnerType: 'concierge',
    zone: 'Cancún',
    identity: { legalName: 'Diego Mena Chan', curp: 'MECD941203HQRNHG06', decision: APPROVAL },
    payoutProfile: { clabe: '012691028711065344' },
    weeklySaleCounts: [3, 3, 2, 2, 2, 1],
  },
  invitee: {
    name: 'Paola Navarro',
    partnerType: 'sales_team',
    zone: 'Cancún',
    identity: { legalName: 'Paola Navarro Vega', curp: 'NAVP990825MYNVGL02', decision: APPROVAL },
    weeklySaleCounts: [1, 1, 2],
  },
  unverified: { name: 'Tomás Aguilar', partnerType: 'concierge', zone: 'Cancún' },
  pending: {
    name: 'Ernesto Poot',
    partnerType: 'driver',
    zone: 'Puerto Morelos',
    identity: { legalName: 'Ernesto Poot Kantún', curp: 'POKE880402HCCLNS03' },
  },
  rejected: {
    name: 'Mariana Durán',
    partnerType: 'guide',
    zone: 'Cozumel',
    identity: {
      legalName: 'Mariana Durán Bravo',
      curp: 'DUBM910216MVZRRR06',
      decision: {
        state: 'rejected',
        reason: 'La foto de tu identificación salió borrosa. Tómala de nuevo con buena luz.',
      },
    },
  },
};
