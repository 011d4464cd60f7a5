import { idParamsSchema, idSchema } from '../../../http/field-schemas.ts';
import { addProductPhoto } from '../../../modules/catalog/add-product-photo.ts';
import { deleteProductPhoto } from '../../../modules/catalog/delete-product-photo.ts';
import { getOperatorProduct } from '../../../modules/catalog/get-product.ts';
import { orderProductPhotos } from '../../../modules/catalog/order-product-photos.ts';
import { MAX_IMAGE_MEGABYTES } from '../../../modules/files/reencode-image.ts';
import { createConfirmView } from '../blocks.ts';
import { type BaseContext, definePage } from '../define-page.ts';
import type { Field, ImageItem, View } from '../view.ts';
import { createProductView, toLocalUrl } from './product-pages.ts';

const photoParamsSchema = idParamsSchema.extend({ photoId: idSchema });

const buildPhotosUrl = (productId: string) => `/console/products/${productId}/photos`;

async function renderPhotos(context: BaseContext & { params: { id: string } }): Promise<View> {
  const { photos: photoText } = context.text.products;
  const product = await getOperatorProduct(context.dependencies, context.params.id);
  const url = buildPhotosUrl(product.id);
  const images = product.photos.map((photo, index): ImageItem => ({
    url: toLocalUrl(photo.heroUrl),
    label: index === 0 ? photoText.cover : photoText.numbered(index + 1),
    actions: [
      ...(index > 0
        ? [{ label: photoText.makeCover, href: `${url}/${photo.id}/cover`, isPost: true }]
        : []),
      { label: photoText.delete, href: `${url}/${photo.id}/delete`, variant: 'danger' },
    ],
  }));
  const photoField: Field = {
    name: 'photo',
    control: 'file',
    label: photoText.file,
    hint: photoText.fileHint(MAX_IMAGE_MEGABYTES),
    attributes: { accept: 'image/jpeg,image/png,image/webp' },
  };
  return createProductView(context, product, [
    images.length > 0
      ? { type: 'images', items: images }
      : { type: 'empty-state', iconName: 'images', ...photoText.empty },
    {
      type: 'form',
      action: url,
      groups: [{ title: photoText.add, fields: [photoField] }],
      submitLabel: photoText.upload,
    },
  ]);
}

const photosPage = definePage({
  path: '/products/:id/photos',
  access: 'admin',
  params: idParamsSchema,
  upload: { fileNames: ['photo'], maxFileMegabytes: MAX_IMAGE_MEGABYTES },
  render: renderPhotos,
  submit: async ({ dependencies, operator, params, files }) => {
    await addProductPhoto(dependencies, operator, params.id, files.photo);
    return { redirectUrl: buildPhotosUrl(params.id), notice: 'photoAdded' };
  },
});

const makeCoverPage = definePage({
  path: '/products/:id/photos/:photoId/cover',
  access: 'admin',
  params: photoParamsSchema,
  render: renderPhotos,
  submit: async ({ dependencies, operator, params: { id, photoId } }) => {
    const { photos } = await getOperatorProduct(dependencies, id);
    const otherIds = photos.map((photo) => photo.id).filter((otherId) => otherId !== photoId);
    await orderProductPhotos(dependencies, operator, id, [photoId, ...otherIds]);
    return { redirectUrl: buildPhotosUrl(id), notice: 'saved' };
  },
});

const deletePhotoPage = definePage({
  path: '/products/:id/photos/:photoId/delete',
  access: 'admin',
  params: photoParamsSchema,
  render: async ({ dependencies, locale, text, params }) => {
    const product = await getOperatorProduct(dependencies, params.id);
    const photo = product.photos.find(({ id }) => id === params.photoId);
    if (!photo) return { redirectUrl: buildPhotosUrl(product.id) };
    const { photos } = text.products;
    return createConfirmView({
      title: photos.deleteTitle,
      summary: {
        type: 'images',
        items: [{ url: toLocalUrl(photo.heroUrl), label: product.name[locale] }],
      },
      warning: photos.deleteWarning,
      submitLabel: photos.deleteTitle,
      isDestructive: true,
      backUrl: buildPhotosUrl(product.id),
    });
  },
  submit: async ({ dependencies, operator, params }) => {
    await deleteProductPhoto(dependencies, operator, params.id, params.photoId);
    return { redirectUrl: buildPhotosUrl(params.id), notice: 'photoDeleted' };
  },
});

export const productPhotoPages = [photosPage, makeCoverPage, deletePhotoPage];
