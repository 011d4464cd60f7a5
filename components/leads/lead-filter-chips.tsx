import { useTranslation } from 'react-i18next';
import { LEAD_FILTERS, type LeadFilter } from '@domain/lead';
import { Chip, ChipRow } from '@/components/ui/chip';
import type { LeadCounts } from '@/store/api/leads';

interface LeadFilterChipsProps {
  counts: LeadCounts | undefined;
  selectedFilter: LeadFilter;
  onSelect: (filter: LeadFilter) => void;
}

export function LeadFilterChips({ counts, selectedFilter, onSelect }: LeadFilterChipsProps) {
  const { t } = useTranslation();
  return (
    <ChipRow>
      {LEAD_FILTERS.map((filter) => (
        <Chip
          key={filter}
          label={[t(`leads.filters.${filter}`), counts?.[filter]].filter(Boolean).join(' ')}
          isSelected={filter === selectedFilter}
          onPress={() => onSelect(filter)}
        />
      ))}
    </ChipRow>
  );
}
