import { useTranslation } from 'react-i18next';
import type { CfdiField } from '@domain/tax-data';
import { Banner } from '@/components/ui/banner';

interface MissingCfdiBannerProps {
  missingFields: readonly CfdiField[];
  onPress?: () => void;
}

/** Names what a CFDI still needs. Renders nothing when `missingFields` is empty. */
export function MissingCfdiBanner({ missingFields, onPress }: MissingCfdiBannerProps) {
  const { t } = useTranslation();
  const names = missingFields.map((field) => t(`taxData.missingFields.${field}`));
  const last = names.pop();
  if (!last) return null;
  const fields =
    names.length > 0 ? t('taxData.fieldPair', { first: names.join(', '), last }) : last;
  return <Banner tone="warning" message={t('taxData.missing', { fields })} onPress={onPress} />;
}
