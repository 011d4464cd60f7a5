import { formatMoney } from '../../../domain/money.ts';
import { idParamsSchema } from '../../../http/field-schemas.ts';
import { createProduct } from '../../../modules/catalog/create-product.ts';
import { getOperatorProduct } from '../../../modules/catalog/get-product.ts';
import { listOperatorProducts } from '../../../modules/catalog/list-products.ts';
import { operatorProductQuerySchema } from '../../../modules/catalog/operator-schemas.ts';
import type { ProductDetails } from '../../../modules/catalog/product-views.ts';
import { updateProduct } from '../../../modules/catalog/update-product.ts';
import { createOptions, createSearchField, createTable } from '../blocks.ts';
import { type BaseContext, definePage } from '../define-page.ts';
import { chooseEmptyState } from '../empty-states.ts';
import { toStatus } from '../status-values.ts';
import type { View } from '../view.ts';
import { parseProductForm } from './parse-product-form.ts';
import { createProductForm } from './product-form.ts';

/** The console can be opened at another origin than PUBLIC_URL, and loads images only from its own. */
export function toLocalUrl(url: string): string {
  return new URL(url).pathname;
}

function toProductStatus({ text }: BaseContext, product: ProductDetails) {
  return toStatus(text.products.states, product.active ? 'active' : 'inactive');
}

/** A product's header and tabs, above `blocks`. */
export function createProductView(
  context: BaseContext,
  product: ProductDetails,
  blocks: View['blocks'],
): View {
  const { products } = context.text;
  const url = `/console/products/${product.id}`;
  const links = [
    { label: products.detailsTab, href: url },
    { label: `${products.photosTab} · ${product.photos.length}`, href: `${url}/photos` },
  ];
  return {
    title: product.name[context.locale],
    status: toProductStatus(context, product),
    backUrl: '/console/products',
    blocks: [{ type: 'tabs', links }, ...blocks],
  };
}

const productListPage = definePage({
  path: '/products',
  access: 'admin',
  query: operatorProductQuerySchema,
  render: async (context) => {
    const { dependencies, locale, text, query } = context;
    const { products, common } = text;
    const { states } = products;
    return {
      title: text.sections.products,
      actions: [
        {
          label: products.create,
          href: '/console/products/new',
          iconName: 'add',
          variant: 'primary',
        },
      ],
      blocks: [
        {
          type: 'filters',
          fields: [
            createSearchField(products.search, query.q),
            {
              name: 'active',
              control: 'select',
              label: common.status,
              value: query.active?.toString(),
              options: createOptions(
                { true: states.active, false: states.inactive },
                products.anyState,
              ),
            },
          ],
          chips: {
            name: 'category',
            value: query.category,
            options: createOptions(products.categories, common.all),
          },
        },
        createTable(
          await listOperatorProducts(dependencies, query),
          [
            {
              label: text.sales.product,
              getValue: ({ id, name, category, zone, photos: [cover] }) => ({
                text: name[locale],
                caption: `${products.categories[category]} · ${zone}`,
                imageUrl: cover ? toLocalUrl(cover.cardUrl) : '/static/logo.svg',
                href: `/console/products/${id}`,
              }),
            },
            {
              label: products.fields.slots.label,
              getValue: ({ slots }) => products.summarizeSlots(slots),
            },
            { label: common.status, getValue: (product) => toProductStatus(context, product) },
            {
              label: products.adultPrice,
              isNumeric: true,
              getValue: (product) => formatMoney(product.priceAdultMxn),
            },
            {
              label: common.commission,
              isNumeric: true,
              getValue: ({ commissionType, commissionValue }) =>
                commissionType === 'percent' ? `${commissionValue}%` : formatMoney(commissionValue),
            },
          ],
          chooseEmptyState(context, '/console/products', {
            iconName: 'compass',
            ...products.empty,
          }),
        ),
      ],
    };
  },
});

const newProductPage = definePage({
  path: '/products/new',
  access: 'admin',
  render: async (context) => ({
    title: context.text.products.create,
    backUrl: '/console/products',
    blocks: [await createProductForm(context, {}, context.text.products.submitNew)],
  }),
  submit: async ({ dependencies, operator, form }) => {
    const product = await createProduct(dependencies, operator, parseProductForm(form));
    return { redirectUrl: `/console/products/${product.id}/photos`, notice: 'productCreated' };
  },
});

const editProductPage = definePage({
  path: '/products/:id',
  access: 'admin',
  params: idParamsSchema,
  render: async (context) => {
    const product = await getOperatorProduct(context.dependencies, context.params.id);
    return createProductView(context, product, [
      await createProductForm(context, product, context.text.common.save),
    ]);
  },
  submit: async ({ dependencies, operator, params, form }) => {
    await updateProduct(dependencies, operator, params.id, parseProductForm(form));
    return { redirectUrl: `/console/products/${params.id}`, notice: 'saved' };
  },
});

export const productPages = [productListPage, newProductPage, editProductPage];
