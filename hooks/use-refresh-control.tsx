import { useState } from 'react';
import { RefreshControl } from 'react-native';
import { colors } from '@/constants/theme';
import { useIsOnline } from './use-is-online';

/** Pull to refresh. The spinner shows only for the partner's gesture, not for background refetches. */
export function useRefreshControl(onRefresh?: () => Promise<unknown>) {
  const [isRefreshing, setRefreshing] = useState(false);
  const isOnline = useIsOnline();
  if (!onRefresh) return undefined;

  const refreshData = async () => {
    if (!isOnline) return;
    setRefreshing(true);
    await onRefresh();
    setRefreshing(false);
  };
  return (
    <RefreshControl
      // A refetch that loses the connection is paused until the connection returns.
      refreshing={isRefreshing && isOnline}
      onRefresh={refreshData}
      colors={[colors.primary]}
      tintColor={colors.primary}
    />
  );
}
