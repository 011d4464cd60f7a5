import { useTranslation } from 'react-i18next';
import { normalizeLine, normalizeSearchText } from '@domain/text';
import { Chip, ChipRow } from '@/components/ui/chip';
import { SectionHeader } from '@/components/ui/section-header';
import { Column } from '@/components/ui/stack';
import { definePartnerValue } from '@/store/partner-values';

const MAX_SEARCH_COUNT = 6;

const recentSearches = definePartnerValue<string[]>('recentProductSearches', []);

export function saveRecentSearch(text: string): void {
  const query = normalizeLine(text);
  if (query === '') return;
  const otherQueries = recentSearches
    .get()
    .filter((other) => normalizeSearchText(other) !== normalizeSearchText(query));
  recentSearches.set([query, ...otherQueries].slice(0, MAX_SEARCH_COUNT));
}

export function RecentSearches({ onSelect }: { onSelect: (query: string) => void }) {
  const { t } = useTranslation();
  const queries = recentSearches.useValue();
  if (queries.length === 0) return null;
  return (
    <Column gap="xs">
      <SectionHeader
        title={t('catalog.recentSearches')}
        action={{ label: t('catalog.clearRecentSearches'), onPress: () => recentSearches.set([]) }}
      />
      <ChipRow>
        {queries.map((query) => (
          <Chip key={query} icon="time-outline" label={query} onPress={() => onSelect(query)} />
        ))}
      </ChipRow>
    </Column>
  );
}
