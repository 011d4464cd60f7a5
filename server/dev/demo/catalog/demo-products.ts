import { CATAMARANS } from './catamarans.ts';
import { CENOTES } from './cenotes.ts';
import type { DemoProduct } from './demo-product.ts';
import { DIVES } from './dives.ts';
import { NIGHTLIFE } from './nightlife.ts';
import { RESTAURANTS } from './restaurants.ts';
import { TOURS } from './tours.ts';
import { TRANSFERS } from './transfers.ts';

/** In display order, which alternates categories and cover colours. */
export const DEMO_PRODUCTS: DemoProduct[] = [
  CATAMARANS.islaMujeres,
  RESTAURANTS.lagoonDinner,
  DIVES.reefDive,
  TOURS.chichenItza,
  CENOTES.hiddenCenotes,
  NIGHTLIFE.rooftopNight,
  TRANSFERS.airportTransfer,
  TOURS.pinkLagoon,
  CATAMARANS.yachtDay,
  NIGHTLIFE.cabaret,
  TOURS.whaleShark,
  CATAMARANS.sunsetSail,
  CENOTES.zipLines,
  RESTAURANTS.tacoWalk,
  TOURS.tulumRuins,
  RESTAURANTS.jungleDinner,
  CATAMARANS.elCielo,
  CENOTES.caveRiver,
  TRANSFERS.holboxFlight,
  NIGHTLIFE.mezcalTasting,
  DIVES.underwaterMuseum,
  TRANSFERS.privateDriver,
  TOURS.coba,
  RESTAURANTS.beachLunch,
  DIVES.cavernDive,
  TRANSFERS.cozumelFerry,
  NIGHTLIFE.beachBonfire,
  CENOTES.jadeCenote,
  DIVES.wallDive,
];
