import { useTranslation } from 'react-i18next';
import type { SaleState } from '@domain/sale-state';
import { Pill } from '@/components/ui/pill';
import type { Tone } from '@/constants/theme';

const STATE_TONES: Record<SaleState, Tone> = {
  awaiting_payment: 'warning',
  paid: 'primary',
  checked_in: 'success',
  no_show: 'danger',
  refunded: 'danger',
  cancelled: 'neutral',
  expired: 'neutral',
};

export function SaleStatePill({ state, detail }: { state: SaleState; detail?: string }) {
  const { t } = useTranslation();
  const label = [t(`sales.state.${state}`), detail].filter(Boolean).join(' · ');
  return <Pill tone={STATE_TONES[state]} label={label} />;
}
