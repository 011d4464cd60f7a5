import { DAY_MS } from '../../server/src/domain/calendar.ts';
import {
  createTestOperator,
  createTestPartner,
  createTestProduct,
} from '../../server/test/support/factories.ts';
import { expect, test } from '../support/fixtures.ts';

const PRODUCT_NAME = 'Isla Mujeres by catamaran';

test('acceptance check 11: the catalog opens days later in airplane mode, without "Create sale"', async ({
  app,
  server,
}) => {
  await createTestProduct(server);
  await createTestProduct(server, { name: { es: 'Ruinas', en: 'Ruins' }, category: 'tour' });
  await app.open(await createTestPartner(server));
  await expect(app.getText(PRODUCT_NAME)).toBeVisible();

  await app.setOffline(true);
  await app.page.clock.setSystemTime(server.clock.getTime().getTime() + 5 * DAY_MS);
  await app.restart();
  await expect(app.getText('Prices may have changed.')).toBeVisible();

  await app.page.getByRole('searchbox').fill('CATAMARÁN');
  await expect(app.getText('1 result')).toBeVisible();
  await app.getButton(PRODUCT_NAME).click();
  await expect(app.getText('A day of sailing and reef.')).toBeVisible();
  await expect(app.getButton('Create sale')).toBeDisabled();
});

test("an operator's edit reaches the open catalog", async ({ app, server }) => {
  const product = await createTestProduct(server);
  await app.open(await createTestPartner(server));
  await expect(app.getText('Earn $150 · 10%')).toBeVisible();

  const operator = await createTestOperator(server);
  await operator.api.patch(`/operator/products/${product.id}`).send({ commissionValue: 15 });
  await expect(app.getText('Earn $225 · 15%')).toBeVisible();
});
