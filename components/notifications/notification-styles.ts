import type { NotificationKind } from '@domain/notification';
import type { IconName } from '@/components/ui/icon';
import type { BadgeColor } from '@/constants/theme';
import type { ToastContent } from '@/utils/toast';

export const NOTIFICATION_GROUPS = ['leads', 'sales', 'account'] as const;

interface NotificationStyle {
  /** The section of the settings screen. */
  group: (typeof NOTIFICATION_GROUPS)[number];
  icon: IconName;
  color: BadgeColor;
  toastTone?: ToastContent['tone'];
  /** Its text can name a payout, a commission or a team split. */
  revealsEarnings?: boolean;
}

export const NOTIFICATION_STYLES: Record<NotificationKind, NotificationStyle> = {
  lead_assigned: { group: 'leads', icon: 'person-add', color: 'blue' },
  lead_follow_up_due: { group: 'leads', icon: 'alarm', color: 'pink' },
  sale_paid: { group: 'sales', icon: 'card', color: 'green', toastTone: 'success' },
  sale_expiring: { group: 'sales', icon: 'hourglass', color: 'orange' },
  sale_expired: { group: 'sales', icon: 'time', color: 'orange' },
  voucher_failed: { group: 'sales', icon: 'mail-unread', color: 'orange', toastTone: 'danger' },
  sale_changed: { group: 'sales', icon: 'calendar', color: 'blue' },
  sale_checked_in: {
    group: 'sales',
    icon: 'qr-code',
    color: 'green',
    toastTone: 'success',
    revealsEarnings: true,
  },
  sale_no_show: { group: 'sales', icon: 'person-remove', color: 'pink' },
  sale_refunded: { group: 'sales', icon: 'arrow-undo', color: 'pink' },
  payout: { group: 'account', icon: 'wallet', color: 'green', revealsEarnings: true },
  identity: { group: 'account', icon: 'shield-checkmark', color: 'blue', revealsEarnings: true },
  team: { group: 'account', icon: 'people', color: 'pink', revealsEarnings: true },
};
