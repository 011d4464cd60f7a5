import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import type { NotificationTarget } from '@domain/notification';

export interface Target {
  target: NotificationTarget;
  targetId: string | null;
}

/** Returns the function that opens what a notification or a `sacbe://` link points to. */
export function useOpenTarget() {
  const navigation = useNavigation();
  return useCallback(
    ({ target, targetId }: Target) => {
      if (target === 'lead' && targetId) navigation.navigate('Lead', { leadId: targetId });
      else if (target === 'sale' && targetId) navigation.navigate('Sale', { saleId: targetId });
      else if (target === 'payout' && targetId)
        navigation.navigate('Payout', { payoutId: targetId });
      else if (target === 'team') navigation.navigate('Team');
      else if (target === 'identity') navigation.navigate('Identity');
      else navigation.navigate('Tabs', { screen: 'Wallet' }, { pop: true });
    },
    [navigation],
  );
}
