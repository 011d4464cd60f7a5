import { useState } from 'react';
import { useIsOnline } from '@/hooks/use-is-online';

/** Only card sizes are prefetched, so a screen opened offline shows those. */
export function usePhotoSize(): 'card' | 'hero' {
  const isOnline = useIsOnline();
  const [wasOpenedOnline] = useState(isOnline);
  return isOnline || wasOpenedOnline ? 'hero' : 'card';
}
