import { z } from 'zod';
import { defineRoute } from '../../http/define-route.ts';
import { dateSchema, idParamsSchema } from '../../http/field-schemas.ts';
import { createPageSchema } from '../../http/pagination.ts';
import { getCatalog } from './catalog-cache.ts';
import { addFavourite, listFavouriteProductIds, removeFavourite } from './favourites.ts';
import { getActiveProduct } from './get-product.ts';
import { listAvailability, listAvailableProductIds } from './list-availability.ts';
import { listCatalogSegments } from './list-catalog-segments.ts';
import { listProducts } from './list-products.ts';
import { listRecentlySoldProductIds } from './list-recently-sold-product-ids.ts';
import { localizeProduct } from './product-views.ts';
import {
  availabilityQuerySchema,
  catalogQuerySchema,
  catalogSchema,
  productIdsSchema,
  productQuerySchema,
  productSchema,
  slotAvailabilitySchema,
} from './schemas.ts';
import { serializeProductPage, serializeSegments } from './serialize-products.ts';

export const catalogRoutes = [
  // The first two routes send their result themselves, which skips validating and encoding
  // the cached products on every request.
  defineRoute({
    method: 'get',
    path: '/products',
    summary: 'Search the active products',
    access: 'partner',
    query: productQuerySchema,
    response: createPageSchema(productSchema),
    handle: async ({ dependencies, partner, locale, query, response }) => {
      const { partnerType } = partner;
      const page = await listProducts(dependencies, locale, { ...query, partnerType });
      response.type('json').end(serializeProductPage(page));
      return page;
    },
  }),
  defineRoute({
    method: 'get',
    path: '/catalog',
    summary: 'Every active product, in segments, for use offline',
    access: 'partner',
    query: catalogQuerySchema,
    response: catalogSchema,
    handle: async ({ dependencies, locale, query, response }) => {
      const segments = await listCatalogSegments(dependencies, locale, query.knownVersions);
      response.type('json').end(serializeSegments(segments));
      return { segments };
    },
  }),
  defineRoute({
    method: 'get',
    path: '/products/:id',
    summary: 'An active product',
    access: 'partner',
    params: idParamsSchema,
    response: productSchema,
    handle: async ({ dependencies, params, locale }) =>
      localizeProduct(await getActiveProduct(dependencies, params.id), locale),
  }),
  defineRoute({
    method: 'get',
    path: '/products/:id/name',
    summary: "An active product's name in each language, for a message to a lead",
    access: 'partner',
    params: idParamsSchema,
    response: z.object({ es: z.string(), en: z.string() }),
    handle: async ({ dependencies, params }) =>
      (await getActiveProduct(dependencies, params.id)).name,
  }),
  defineRoute({
    method: 'get',
    path: '/products/:id/availability',
    summary: "A product's open departures, by default for the whole booking window",
    access: 'partner',
    params: idParamsSchema,
    query: availabilityQuerySchema,
    response: createPageSchema(slotAvailabilitySchema),
    handle: async ({ dependencies, params, query }) => ({
      items: await listAvailability(dependencies, params.id, query),
      nextCursor: null,
    }),
  }),
  defineRoute({
    method: 'get',
    path: '/zones',
    summary: 'The zones that have active products, largest first',
    access: 'partner',
    response: createPageSchema(z.string()),
    handle: async ({ dependencies }) => ({
      items: (await getCatalog(dependencies)).zones,
      nextCursor: null,
    }),
  }),
  defineRoute({
    method: 'get',
    path: '/available-products',
    summary: 'The products with a free seat on a date',
    access: 'partner',
    query: z.object({ date: dateSchema }),
    response: productIdsSchema,
    handle: async ({ dependencies, query }) => ({
      productIds: await listAvailableProductIds(dependencies, query.date),
    }),
  }),
  defineRoute({
    method: 'get',
    path: '/recently-sold-products',
    summary: "The products of the caller's latest sales",
    access: 'partner',
    response: productIdsSchema,
    handle: async ({ dependencies, partner }) => ({
      productIds: await listRecentlySoldProductIds(dependencies, partner.id),
    }),
  }),
  defineRoute({
    method: 'get',
    path: '/favourites',
    summary: "The caller's favourite products",
    access: 'partner',
    response: productIdsSchema,
    handle: async ({ dependencies, partner }) => ({
      productIds: await listFavouriteProductIds(dependencies.db, partner.id),
    }),
  }),
  defineRoute({
    method: 'put',
    path: '/favourites/:id',
    summary: 'Add a product to the favourites',
    access: 'partner',
    params: idParamsSchema,
    handle: ({ dependencies, partner, params }) =>
      addFavourite(dependencies, partner.id, params.id),
  }),
  defineRoute({
    method: 'delete',
    path: '/favourites/:id',
    summary: 'Remove a product from the favourites',
    access: 'partner',
    params: idParamsSchema,
    handle: ({ dependencies, partner, params }) =>
      removeFavourite(dependencies.db, partner.id, params.id),
  }),
];
