import { onlineManager } from '@tanstack/react-query';
import { useState } from 'react';
import { RefreshControl } from 'react-native';
import { colors } from '@/constants/theme';

/** Pull to refresh. The spinner shows only for the partner's gesture, not for background refetches. */
export function useRefreshControl(onRefresh?: () => Promise<unknown>) {
  const [isRefreshing, setRefreshing] = useState(false);
  if (!onRefresh) return undefined;

  const refreshData = async () => {
    setRefreshing(true);
    // An offline refetch is paused, and would keep the spinner until the connection returns.
    await (onlineManager.isOnline() ? onRefresh() : undefined);
    setRefreshing(false);
  };
  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={refreshData}
      colors={[colors.primary]}
      tintColor={colors.primary}
    />
  );
}
