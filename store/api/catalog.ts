import { queryOptions, skipToken, useMutation, useQuery } from '@tanstack/react-query';
import { useCallback } from 'react';
import { invalidateQueryRoots, PERSISTED, queryClient } from '../query-client';
import { api, type Schemas } from './client';

export type Product = Schemas['Product'];
export type ProductPhoto = Product['photos'][number];
export type SlotAvailability = Schemas['SlotAvailability'];

interface CatalogSegment {
  version: string;
  products: Product[];
}

const CATALOG_KEY = ['catalog'];
/** The first download holds every product, which outlasts the default timeout on a weak signal. */
const CATALOG_TIMEOUT_MS = 60_000;

/** Downloads only the segments whose version differs from the cached one. */
async function fetchCatalog({ signal }: { signal: AbortSignal }): Promise<CatalogSegment[]> {
  const cachedSegments = queryClient.getQueryData<CatalogSegment[]>(CATALOG_KEY) ?? [];
  const cachedProducts = new Map(
    cachedSegments.map(({ version, products }) => [version, products]),
  );
  const { segments } = await api.get('/catalog', {
    query: { knownVersions: [...cachedProducts.keys()].join(',') },
    timeout: CATALOG_TIMEOUT_MS,
    signal,
  });
  return segments.map(({ version, products }) => ({
    version,
    products: products ?? cachedProducts.get(version) ?? [],
  }));
}

const catalogOptions = queryOptions({ queryKey: CATALOG_KEY, queryFn: fetchCatalog, ...PERSISTED });

const joinSegments = (segments: CatalogSegment[]) => segments.flatMap(({ products }) => products);
const selectItems = <Item>(page: { items: Item[] }) => page.items;
const selectProductIds = ({ productIds }: Schemas['ProductIds']) => productIds;

/** Every active product with all its details, in no particular order. */
export function useCatalog() {
  return useQuery({ ...catalogOptions, select: joinSegments });
}

/** Reads the cached catalog, so it works offline. `data` is null when the product is not on sale. */
export function useProduct(productId: string) {
  const selectProduct = useCallback(
    (segments: CatalogSegment[]) =>
      joinSegments(segments).find(({ id }) => id === productId) ?? null,
    [productId],
  );
  return useQuery({ ...catalogOptions, select: selectProduct });
}

/** The open departures in order; a full one has 0 seats. An absent bound is the booking window's. */
export function useAvailability(productId: string, from?: string, to?: string) {
  return useQuery({
    queryKey: ['availability', 'product', productId, from, to],
    queryFn: () =>
      api.get('/products/{id}/availability', { path: { id: productId }, query: { from, to } }),
    select: selectItems,
    // Other partners' sales take seats without sending this partner an event.
    staleTime: 0,
  });
}

export function useAvailableProductIds(date: string | undefined) {
  return useQuery({
    queryKey: ['availability', 'date', date],
    queryFn: date ? () => api.get('/available-products', { query: { date } }) : skipToken,
    select: selectProductIds,
  });
}

export function useZones() {
  return useQuery({
    queryKey: ['zones'],
    queryFn: () => api.get('/zones'),
    select: selectItems,
    ...PERSISTED,
  });
}

export function useRecentlySoldProductIds() {
  return useQuery({
    queryKey: ['sales', 'recently-sold-products'],
    queryFn: () => api.get('/recently-sold-products'),
    select: selectProductIds,
    ...PERSISTED,
  });
}

const favouritesOptions = queryOptions({
  queryKey: ['favourites'],
  queryFn: () => api.get('/favourites'),
  ...PERSISTED,
});

export function useFavouriteProductIds() {
  return useQuery({ ...favouritesOptions, select: selectProductIds });
}

function setCachedFavourite(productId: string, isFavourite: boolean): void {
  queryClient.setQueryData(favouritesOptions.queryKey, (favourites) => {
    const otherIds = favourites?.productIds.filter((id) => id !== productId) ?? [];
    return { productIds: isFavourite ? [productId, ...otherIds] : otherIds };
  });
}

/** `isFavourite` shows the latest change while it is being saved; the cache holds only saved ones. */
export function useFavourite(productId: string) {
  const { data: favouriteIds = [] } = useFavouriteProductIds();
  const mutation = useMutation({
    // Rapid presses must reach the server in order.
    scope: { id: 'favourites' },
    mutationFn: (isFavourite: boolean) =>
      isFavourite
        ? api.put('/favourites/{id}', { path: { id: productId } })
        : api.delete('/favourites/{id}', { path: { id: productId } }),
    onSuccess: (_response, isFavourite) => setCachedFavourite(productId, isFavourite),
    // Also after a failure: a request that timed out may have been applied.
    onSettled: () => void invalidateQueryRoots('favourites'),
  });
  return {
    isFavourite: mutation.isPending ? mutation.variables : favouriteIds.includes(productId),
    setFavourite: mutation.mutate,
  };
}
