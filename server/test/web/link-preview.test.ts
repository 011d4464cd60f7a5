import { describe, expect, it } from 'vitest';
import { addProductPhoto } from '../../src/modules/catalog/add-product-photo.ts';
import { createTestOperator, createTestPartner, createTestProduct } from '../support/factories.ts';
import { createTestPhoto } from '../support/identity-factories.ts';
import { createTestPage } from '../support/partner-page-factories.ts';
import { createTestSale } from '../support/sale-factories.ts';
import { useTestServer } from '../support/use-test-server.ts';

const server = await useTestServer();

async function createPaymentLink(productId: string) {
  const sale = await createTestSale(server, await createTestPartner(server), { productId });
  return sale.paymentLinkUrl;
}

describe('a link preview', () => {
  it.each([
    ['a payment link', createPaymentLink],
    ['a product page', (productId: string) => `${server.url}/p/${productId}`],
    ["a partner's page", async () => (await createTestPage(server)).page.url],
  ])('of %s has the cover photo in the card size', async (_pageName, createLink) => {
    const { id } = await createTestProduct(server);
    const operator = await createTestOperator(server);
    const content = await createTestPhoto().toBuffer();
    const { cardUrl } = await addProductPhoto(server.dependencies, operator, id, content);
    const response = await fetch(await createLink(id));
    expect(await response.text()).toContain(`property="og:image" content="${cardUrl}"`);
  });
});
