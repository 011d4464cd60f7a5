import { defineRoute } from '../../http/define-route.ts';
import { dateSchema, idParamsSchema, idSchema, slotSchema } from '../../http/field-schemas.ts';
import { createPageSchema } from '../../http/pagination.ts';
import { MAX_IMAGE_MEGABYTES } from '../files/reencode-image.ts';
import { addProductPhoto } from './add-product-photo.ts';
import { createProduct } from './create-product.ts';
import { deleteProductPhoto } from './delete-product-photo.ts';
import { getOperatorProduct } from './get-product.ts';
import { listOperatorProducts } from './list-products.ts';
import {
  newProductSchema,
  operatorProductQuerySchema,
  operatorProductSchema,
  photoOrderSchema,
  productChangesSchema,
} from './operator-schemas.ts';
import { orderProductPhotos } from './order-product-photos.ts';
import { reopenSlot } from './reopen-slot.ts';
import { productPhotoSchema } from './schemas.ts';
import { updateProduct } from './update-product.ts';

export const catalogOperatorRoutes = [
  defineRoute({
    method: 'get',
    path: '/operator/products',
    summary: 'Search the products, inactive ones included',
    access: 'admin',
    query: operatorProductQuerySchema,
    response: createPageSchema(operatorProductSchema),
    handle: ({ dependencies, query }) => listOperatorProducts(dependencies, query),
  }),
  defineRoute({
    method: 'post',
    path: '/operator/products',
    summary: 'Create a product',
    access: 'admin',
    body: newProductSchema,
    response: operatorProductSchema,
    status: 201,
    handle: ({ dependencies, operator, body }) => createProduct(dependencies, operator, body),
  }),
  defineRoute({
    method: 'get',
    path: '/operator/products/:id',
    summary: 'A product in both languages',
    access: 'admin',
    params: idParamsSchema,
    response: operatorProductSchema,
    handle: ({ dependencies, params }) => getOperatorProduct(dependencies, params.id),
  }),
  defineRoute({
    method: 'patch',
    path: '/operator/products/:id',
    summary: 'Edit, deactivate or reactivate a product',
    access: 'admin',
    params: idParamsSchema,
    body: productChangesSchema,
    response: operatorProductSchema,
    handle: ({ dependencies, operator, params, body }) =>
      updateProduct(dependencies, operator, params.id, body),
  }),
  defineRoute({
    method: 'post',
    path: '/operator/products/:id/photos',
    summary: 'Append a photo to a product',
    access: 'admin',
    params: idParamsSchema,
    upload: { fileNames: ['photo'], maxFileMegabytes: MAX_IMAGE_MEGABYTES },
    response: productPhotoSchema,
    status: 201,
    handle: ({ dependencies, operator, params, files }) =>
      addProductPhoto(dependencies, operator, params.id, files.photo),
  }),
  defineRoute({
    method: 'put',
    path: '/operator/products/:id/photo-order',
    summary: "Order a product's photos; the first is the cover",
    access: 'admin',
    params: idParamsSchema,
    body: photoOrderSchema,
    handle: ({ dependencies, operator, params, body }) =>
      orderProductPhotos(dependencies, operator, params.id, body.photoIds),
  }),
  defineRoute({
    method: 'delete',
    path: '/operator/products/:id/photos/:photoId',
    summary: 'Delete a photo of a product',
    access: 'admin',
    params: idParamsSchema.extend({ photoId: idSchema }),
    handle: ({ dependencies, operator, params }) =>
      deleteProductPhoto(dependencies, operator, params.id, params.photoId),
  }),
  defineRoute({
    method: 'delete',
    path: '/operator/products/:id/closed-slots/:date/:slot',
    summary: 'Reopen a closed departure',
    access: 'admin',
    params: idParamsSchema.extend({ date: dateSchema, slot: slotSchema }),
    handle: ({ dependencies, operator, params: { id, date, slot } }) =>
      reopenSlot(dependencies, operator, { productId: id, date, slot }),
  }),
];
