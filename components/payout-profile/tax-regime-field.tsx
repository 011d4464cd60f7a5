import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { listTaxRegimes, TAX_REGIMES } from '@domain/tax-data';
import { OptionSheet } from '@/components/ui/option-sheet';
import { PickerField } from '@/components/ui/picker-field';

interface TaxRegimeFieldProps {
  /** Narrows the list to the regimes of a person or of a company. */
  rfc: string | null;
  /** Empty when none is chosen. */
  regimeCode: string;
  error?: string;
  onChange: (regimeCode: string) => void;
}

export function TaxRegimeField({ rfc, regimeCode, error, onChange }: TaxRegimeFieldProps) {
  const { t } = useTranslation();
  const [isOpen, setOpen] = useState(false);
  const selectedRegime = TAX_REGIMES.find(({ code }) => code === regimeCode);
  const options = listTaxRegimes(rfc).map(({ code, name }) => ({
    value: code,
    title: name,
    subtitle: t('taxData.regimeCode', { code }),
  }));
  return (
    <>
      <PickerField
        label={t('taxData.regime')}
        value={selectedRegime ? `${selectedRegime.code} · ${selectedRegime.name}` : regimeCode}
        placeholder={t('taxData.regimePlaceholder')}
        error={error}
        onPress={() => setOpen(true)}
      />
      <OptionSheet
        isOpen={isOpen}
        title={t('taxData.regime')}
        options={regimeCode ? [...options, { value: '', title: t('taxData.noRegime') }] : options}
        selectedValue={regimeCode}
        onSelect={onChange}
        onClose={() => setOpen(false)}
      />
    </>
  );
}
