import { useTranslation } from 'react-i18next';
import { IconBadge } from '@/components/ui/icon-badge';
import { Pill } from '@/components/ui/pill';
import type { PayoutStatus } from '@domain/payout';

const APPEARANCES = {
  scheduled: { tone: 'primary', icon: 'calendar-outline', color: 'blue' },
  processing: { tone: 'primary', icon: 'paper-plane-outline', color: 'blue' },
  held: { tone: 'warning', icon: 'pause', color: 'orange' },
  failed: { tone: 'danger', icon: 'alert', color: 'orange' },
  paid: { tone: 'success', icon: 'arrow-down', color: 'green' },
} as const satisfies Record<PayoutStatus, object>;

export function PayoutStatusPill({ status }: { status: PayoutStatus }) {
  const { t } = useTranslation();
  return <Pill label={t(`wallet.status.${status}`)} tone={APPEARANCES[status].tone} />;
}

export function PayoutStatusBadge({ status, size }: { status: PayoutStatus; size: number }) {
  const { icon, color } = APPEARANCES[status];
  return <IconBadge icon={icon} color={color} size={size} />;
}
