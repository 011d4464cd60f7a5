import type { CountryCode } from 'libphonenumber-js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/button';
import { ListGroup, ListRow } from '@/components/ui/list-row';
import { SearchField } from '@/components/ui/search-field';
import { Sheet, type SheetProps } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { useLocale } from '@/hooks/use-locale';
import { searchCountries } from '@/utils/countries';

const INITIAL_ROW_COUNT = 20;

interface CountryListProps {
  selectedCode: CountryCode | null;
  onSelect: (code: CountryCode) => void;
}

function CountryList({ selectedCode, onSelect }: CountryListProps) {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const [isExpanded, setExpanded] = useState(false);
  const countries = searchCountries(query, useLocale());
  const visibleCountries = isExpanded ? countries : countries.slice(0, INITIAL_ROW_COUNT);
  return (
    <>
      <SearchField
        placeholder={t('sales.form.searchCountry')}
        value={query}
        onChangeText={setQuery}
      />
      {countries.length === 0 ? (
        <Text color="textSecondary" align="center">
          {t('sales.form.noCountry')}
        </Text>
      ) : (
        <ListGroup>
          {visibleCountries.map(({ code, name, callingCode }) => (
            <ListRow
              key={code}
              title={name}
              value={callingCode}
              isSelected={code === selectedCode}
              onPress={() => onSelect(code)}
            />
          ))}
        </ListGroup>
      )}
      {visibleCountries.length < countries.length && (
        <Button variant="text" label={t('common.showMore')} onPress={() => setExpanded(true)} />
      )}
    </>
  );
}

export function CountrySheet({
  isOpen,
  onClose,
  ...list
}: CountryListProps & Pick<SheetProps, 'isOpen' | 'onClose'>) {
  const { t } = useTranslation();
  return (
    <Sheet isOpen={isOpen} title={t('sales.form.countryTitle')} isFullHeight onClose={onClose}>
      <CountryList {...list} />
    </Sheet>
  );
}
