/** Each notification kind, and whether it goes to `PushSender` unless the partner chooses otherwise. */
export const DEFAULT_PUSH_SETTINGS = {
  lead_assigned: true,
  lead_follow_up_due: true,
  sale_paid: true,
  sale_expiring: false,
  sale_expired: false,
  voucher_failed: false,
  sale_changed: false,
  sale_checked_in: false,
  sale_no_show: false,
  sale_refunded: false,
  payout: true,
  identity: true,
  team: true,
};

export type NotificationKind = keyof typeof DEFAULT_PUSH_SETTINGS;
export const NOTIFICATION_KINDS = Object.keys(DEFAULT_PUSH_SETTINGS) as [
  NotificationKind,
  ...NotificationKind[],
];

/** The screen that a notification opens. `lead`, `sale` and `payout` come with a `targetId`. */
export const NOTIFICATION_TARGETS = [
  'lead',
  'sale',
  'payout',
  'wallet',
  'team',
  'identity',
] as const;
export type NotificationTarget = (typeof NOTIFICATION_TARGETS)[number];
