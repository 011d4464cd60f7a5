import type { Notification } from '@/store/api/notifications';

export function createNotification(overrides: Partial<Notification> = {}): Notification {
  return {
    id: 'notification-1',
    kind: 'lead_assigned',
    target: 'lead',
    targetId: 'lead-1',
    title: 'New lead: Olivia Walsh',
    body: 'Arrival: 12 Jan · 4 people · Cenotes with two kids',
    readAt: null,
    createdAt: new Date().toISOString(),
    ...overrides,
  };
}
