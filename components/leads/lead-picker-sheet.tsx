import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ListGroup, ListRow } from '@/components/ui/list-row';
import { NextPageButton } from '@/components/ui/next-page-button';
import { QueryPlaceholder } from '@/components/ui/query-placeholder';
import { SearchField } from '@/components/ui/search-field';
import { Sheet, type SheetProps } from '@/components/ui/sheet';
import { SkeletonCards } from '@/components/ui/skeleton';
import { Text } from '@/components/ui/text';
import { useDebouncedValue } from '@/hooks/use-debounced-value';
import { type Lead, useOpenLeads } from '@/store/api/leads';
import { useLeadFormat } from './use-lead-format';

interface LeadPickerProps {
  selectedLeadId?: string | null;
  /** Receives null when the partner removes the link. */
  onSelect: (lead: Lead | null) => void;
}

function LeadPicker({ selectedLeadId, onSelect }: LeadPickerProps) {
  const { t } = useTranslation();
  const { formatTrip } = useLeadFormat();
  const [searchText, setSearchText] = useState('');
  const q = useDebouncedValue(searchText.trim());
  const query = useOpenLeads(q);

  return (
    <>
      <SearchField
        placeholder={t('leads.searchPlaceholder')}
        value={searchText}
        onChangeText={setSearchText}
      />
      <ListGroup>
        <ListRow
          title={t('leads.picker.none')}
          isSelected={!selectedLeadId}
          onPress={() => onSelect(null)}
        />
        {query.data?.map((lead) => (
          <ListRow
            key={lead.id}
            title={lead.name}
            subtitle={formatTrip(lead)}
            isSelected={lead.id === selectedLeadId}
            onPress={() => onSelect(lead)}
          />
        ))}
      </ListGroup>
      {!query.data && (
        <QueryPlaceholder query={query} skeleton={<SkeletonCards count={3} leadingSize={32} />} />
      )}
      {query.data?.length === 0 && (
        <Text color="textSecondary" align="center">
          {t(q ? 'leads.picker.noResults' : 'leads.picker.empty')}
        </Text>
      )}
      <NextPageButton query={query} />
    </>
  );
}

/** Lets the sale form link one of the partner's open leads. Closes on a choice. */
export function LeadPickerSheet({
  selectedLeadId,
  onSelect,
  ...sheet
}: LeadPickerProps & Pick<SheetProps, 'isOpen' | 'onClose'>) {
  const { t } = useTranslation();
  return (
    <Sheet {...sheet} title={t('leads.picker.title')} isFullHeight>
      <LeadPicker
        selectedLeadId={selectedLeadId}
        onSelect={(lead) => {
          sheet.onClose();
          onSelect(lead);
        }}
      />
    </Sheet>
  );
}
