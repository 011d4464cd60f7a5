import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/ui/banner';

export function SplitTotalBanner({ totalPercent }: { totalPercent: number }) {
  const { t } = useTranslation();
  if (totalPercent === 100) return <Banner tone="success" message={t('team.splits.complete')} />;
  const messageKey = totalPercent < 100 ? 'team.splits.unassigned' : 'team.splits.excess';
  return (
    <Banner
      tone="danger"
      title={t('team.splits.mustTotal')}
      message={t(messageKey, { percent: Math.abs(100 - totalPercent) })}
    />
  );
}
