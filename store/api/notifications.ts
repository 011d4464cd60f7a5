import {
  queryOptions,
  useInfiniteQuery,
  useMutation,
  useMutationState,
  useQuery,
} from '@tanstack/react-query';
import type { NotificationKind } from '@domain/notification';
import { invalidateQueryRoots, PERSISTED, queryClient } from '../query-client';
import { api, type Schemas } from './client';
import { CURSOR_PAGING, joinPages } from './paging';

export type Notification = Schemas['Notification'];

export function refreshNotifications(): Promise<void> {
  return invalidateQueryRoots('notifications');
}

export function useNotifications() {
  return useInfiniteQuery({
    queryKey: ['notifications', 'list'],
    queryFn: ({ pageParam }) => api.get('/notifications', { query: { cursor: pageParam } }),
    select: joinPages<Notification>,
    ...CURSOR_PAGING,
    ...PERSISTED,
  });
}

export function useUnreadCount(): number {
  const { data } = useQuery({
    queryKey: ['notifications', 'unread-count'],
    queryFn: () => api.get('/notifications/unread-count'),
    ...PERSISTED,
  });
  return data?.unreadCount ?? 0;
}

export function fetchNotification(notificationId: string): Promise<Notification> {
  return api.get('/notifications/{id}', { path: { id: notificationId } });
}

/** A failure shows no message: the notification simply stays unread. */
export function useMarkNotificationRead() {
  return useMutation({
    mutationFn: (id: string) => api.post('/notifications/{id}/read', { path: { id } }),
    onSuccess: refreshNotifications,
    meta: { isSilent: true },
  });
}

export function useMarkAllNotificationsRead() {
  return useMutation({
    mutationFn: () => api.post('/notifications/read-all'),
    onSuccess: refreshNotifications,
  });
}

const settingsQueryOptions = queryOptions({
  queryKey: ['notification-settings'],
  queryFn: () => api.get('/notification-settings'),
  ...PERSISTED,
});

const SAVE_SETTING_KEY = ['save-notification-setting'];

interface SettingChange {
  kind: NotificationKind;
  isPushEnabled: boolean;
}

/** `settings` includes the saves in flight, so a switch moves at once and moves back on a failure. */
export function useNotificationSettings() {
  const query = useQuery(settingsQueryOptions);
  const pendingChanges = useMutationState({
    filters: { mutationKey: SAVE_SETTING_KEY, status: 'pending' },
    select: (mutation) => mutation.state.variables as SettingChange,
  });
  const pendingSettings = Object.fromEntries(
    pendingChanges.map(({ kind, isPushEnabled }) => [kind, isPushEnabled]),
  );
  return { query, settings: query.data && { ...query.data, ...pendingSettings } };
}

export function useSaveNotificationSetting() {
  return useMutation({
    mutationKey: SAVE_SETTING_KEY,
    mutationFn: ({ kind, isPushEnabled }: SettingChange) =>
      api.put('/notification-settings/{kind}', { path: { kind }, body: { isPushEnabled } }),
    // Saves run in order, so the last tap is the one that the server keeps.
    scope: { id: 'notification-settings' },
    async onSuccess(_result, { kind, isPushEnabled }) {
      // A fetch that started before the save would restore the old value.
      await queryClient.cancelQueries(settingsQueryOptions);
      queryClient.setQueryData(
        settingsQueryOptions.queryKey,
        (settings) => settings && { ...settings, [kind]: isPushEnabled },
      );
    },
  });
}
