import type { FilterableProduct } from './catalog-filter.ts';
import { calculateCommission, type Pricing } from './commission.ts';
import type { ProductCategory, TravellerTag } from './product.ts';
import { normalizeSearchText } from './text.ts';

type MatchableProduct = Pricing &
  Pick<FilterableProduct, 'id' | 'category' | 'tags' | 'searchTitle' | 'searchText'> & {
    slotCapacity: number | null;
  };

interface LeadInterest {
  interest: string;
  partySize: number;
  productId: string | null;
}

const MAX_MATCH_COUNT = 3;
const MIN_GROUP_SIZE = 6;
const MIN_WORD_LENGTH = 4;

const SCORES = { requestedProduct: 100, category: 6, titleWord: 4, tag: 2, textWord: 1 };

// The patterns run on normalized text, in Spanish and English.
const CATEGORY_PATTERNS: Record<ProductCategory, RegExp> = {
  tour: /\b(ruins?|ruinas|mayan?s?|pyramids?|piramides?|arch?a?eolog|arqueolog|cultur)/,
  catamaran: /\b(catamaran|boat|sail|yacht|yate|barco|lancha|velero|navega)/,
  cenote: /\b(cenote|cave|cueva|gruta)/,
  diving: /\b(dives?\b|diving|scuba|buce[oa]|e?snorkel|reef|arrecife)/,
  transfer: /\b(transfer|traslado|airport|aeropuerto|shuttle|transport)/,
  nightlife:
    /\b(nightlife|nightclub|night out|bachelor|antro|fiesta|despedida|vida nocturna|rooftop)/,
  restaurant: /\b(dinner|dining|restaurant|lunch|cenas?\b|cenar|comida|gastronom)/,
};
const FAMILY_PATTERN = /\b(kids?\b|child|famil|toddler|nin[oa]s?\b|hij[oa]s?\b|bebe\b)/;
const COUPLE_PATTERN = /\b(couple|honeymoon|ann?iversar|romantic|pareja|luna de miel)/;

const STOP_WORDS = new Set(
  'with from that this want wants would like some something people their para algo quiere quieren quiero busca personas desde hasta como'.split(
    ' ',
  ),
);

/** The words of `interest` that can identify a product, without a plural `s`. */
function extractKeywords(interest: string): string[] {
  const words = interest
    .split(/[^a-z]+/)
    .filter((word) => word.length >= MIN_WORD_LENGTH && !STOP_WORDS.has(word));
  return [...new Set(words.map((word) => word.replace(/s$/, '')))];
}

function inferTags(interest: string, partySize: number): TravellerTag[] {
  if (FAMILY_PATTERN.test(interest)) return ['families'];
  if (COUPLE_PATTERN.test(interest) || partySize === 2) return ['couples'];
  return partySize >= MIN_GROUP_SIZE ? ['groups'] : [];
}

function scoreKeyword(product: MatchableProduct, keyword: RegExp): number {
  if (keyword.test(product.searchTitle)) return SCORES.titleWord;
  return keyword.test(product.searchText) ? SCORES.textWord : 0;
}

/** The products that best fit a lead's interest and can take its party; commission breaks a tie. */
export function matchProducts<Product extends MatchableProduct>(
  products: readonly Product[],
  lead: LeadInterest,
): Product[] {
  const interest = normalizeSearchText(lead.interest);
  const keywords = extractKeywords(interest).map((keyword) => new RegExp(`\\b${keyword}`));
  const tags = inferTags(interest, lead.partySize);

  const canTakeParty = (product: Product) =>
    (product.slotCapacity ?? Infinity) >= lead.partySize &&
    !(tags.includes('families') && product.tags.includes('adults_only'));
  const scoreProduct = (product: Product) =>
    (CATEGORY_PATTERNS[product.category].test(interest) ? SCORES.category : 0) +
    (tags.some((tag) => product.tags.includes(tag)) ? SCORES.tag : 0) +
    keywords.reduce((total, keyword) => total + scoreKeyword(product, keyword), 0) +
    (product.id === lead.productId ? SCORES.requestedProduct : 0);

  const candidates = products
    .filter((product) => product.id === lead.productId || canTakeParty(product))
    .map((product) => ({
      product,
      score: scoreProduct(product),
      commissionMxn: calculateCommission(product, { adults: lead.partySize, children: 0 }),
    }))
    .sort(
      (first, second) => second.score - first.score || second.commissionMxn - first.commissionMxn,
    );
  // Once the interest names a category or title, products that only share a tag are left out.
  const minScore = Math.min(candidates[0]?.score ?? 0, SCORES.category);
  return candidates
    .filter(({ score }) => score >= Math.max(minScore, SCORES.tag))
    .slice(0, MAX_MATCH_COUNT)
    .map(({ product }) => product);
}
