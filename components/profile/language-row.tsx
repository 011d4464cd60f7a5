import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type Locale, LOCALES } from '@domain/locale';
import { ListRow } from '@/components/ui/list-row';
import { OptionSheet } from '@/components/ui/option-sheet';
import { useLocale } from '@/hooks/use-locale';
import { setLanguage } from '@/store/device-settings';

export function LanguageRow() {
  const { t } = useTranslation();
  const currentLocale = useLocale();
  const [isSheetOpen, setSheetOpen] = useState(false);
  // Each language is named in itself, for a partner who cannot read the current one.
  const getLanguageName = (locale: Locale) => t(`languages.${locale}`, { lng: locale });
  return (
    <>
      <ListRow
        icon="language"
        title={t('profile.language')}
        value={getLanguageName(currentLocale)}
        onPress={() => setSheetOpen(true)}
      />
      <OptionSheet
        isOpen={isSheetOpen}
        title={t('profile.language')}
        options={LOCALES.map((locale) => ({ value: locale, title: getLanguageName(locale) }))}
        selectedValue={currentLocale}
        onSelect={setLanguage}
        onClose={() => setSheetOpen(false)}
      />
    </>
  );
}
