import { Image } from 'expo-image';
import { useEffect } from 'react';
import { selectProducts } from '@domain/catalog-filter';
import { useIsOnline } from '@/hooks/use-is-online';
import { useMe } from '@/store/api/account';
import { useCatalog } from '@/store/api/catalog';
import { reportError } from '@/store/report-error';
import { sortZoneFirst } from './zone-order';

/** Bounds the download to a few megabytes. Offline, the other products show their placeholder. */
const MAX_PHOTO_COUNT = 80;

/** Stores cover photos on disk, the partner's zone first, for products never opened to show offline. */
export function useCoverPrefetch(): void {
  const { zone, partnerType } = useMe();
  const { data: catalog } = useCatalog();
  const isOnline = useIsOnline();

  useEffect(() => {
    if (!catalog || !isOnline) return;
    const urls = sortZoneFirst(selectProducts(catalog, { partnerType }), zone)
      .flatMap((product) => product.photos[0]?.cardUrl ?? [])
      .slice(0, MAX_PHOTO_COUNT);
    if (urls.length > 0) Image.prefetch(urls, 'disk').catch(reportError);
  }, [catalog, isOnline, zone, partnerType]);
}
