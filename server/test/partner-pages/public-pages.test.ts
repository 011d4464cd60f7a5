import { createRequire } from 'node:module';
import sharp from 'sharp';
import { describe, expect, it } from 'vitest';
import { addProductPhoto } from '../../src/modules/catalog/add-product-photo.ts';
import { createTestOperator, createTestProduct } from '../support/factories.ts';
import { createTestPhoto } from '../support/identity-factories.ts';
import { createTestPage } from '../support/partner-page-factories.ts';
import { useTestServer } from '../support/use-test-server.ts';

const server = await useTestServer();
const decodeQr = createRequire(import.meta.url)('jsqr');

const fetchPage = (url: string) => fetch(url, { headers: { 'Accept-Language': 'en' } });
const readPage = async (url: string) => (await fetchPage(url)).text();

function createNamedProduct(name: string, overrides?: Parameters<typeof createTestProduct>[1]) {
  return createTestProduct(server, { name: { es: name, en: name }, ...overrides });
}

async function listProductNames(url: string) {
  const cards = (await readPage(url)).matchAll(/class="product-card".*?<h3>(.*?)<\/h3>/gs);
  return [...cards].map(([, name]) => name);
}

describe('/with/:slug', () => {
  it("lists the partner's favourites instead of the picks", async () => {
    const { partner, page } = await createTestPage(server);
    await createNamedProduct('Pick', { partnerTypes: ['concierge'] });
    const favourite = await createNamedProduct('Favourite');
    await partner.api.put(`/favourites/${favourite.id}`);
    expect(await listProductNames(page.url)).toEqual(['Favourite']);
  });

  it("lists the type's picks without favourites, the home zone first", async () => {
    const { page } = await createTestPage(server, { partnerType: 'driver', zone: 'Tulum' });
    await createNamedProduct('Home pick', { partnerTypes: ['driver'], zone: 'Tulum' });
    server.clock.advance(1000);
    await createNamedProduct('Distant pick', { partnerTypes: ['driver'] });
    await createNamedProduct('For guides', { partnerTypes: ['guide'], zone: 'Tulum' });
    expect(await listProductNames(page.url)).toEqual(['Home pick', 'Distant pick']);
  });

  it('omits a favourite that was deactivated', async () => {
    const { partner, page } = await createTestPage(server);
    await createNamedProduct('Active');
    const { id } = await createNamedProduct('Deactivated');
    await partner.api.put(`/favourites/${id}`);
    const operator = await createTestOperator(server);
    await operator.api.patch(`/operator/products/${id}`).send({ active: false }).expect(200);
    expect(await listProductNames(page.url)).toEqual(['Active']);
  });

  it('shows nothing about the partner but the display name', async () => {
    const { partner, page } = await createTestPage(server);
    await partner.api.patch('/personal-page').send({ displayName: 'Caribe Tips' });
    const html = await readPage(page.url);
    expect(html).toContain('The Mexican Caribbean with Caribe Tips');
    for (const value of ['Valeria', 'Ríos', partner.email, partner.id]) {
      expect(html).not.toContain(value);
    }
  });

  it.each(['', '/card', '/ask', '/sent'])('escapes the display name on "%s"', async (path) => {
    const { partner, page } = await createTestPage(server);
    await partner.api.patch('/personal-page').send({ displayName: '<b>Vale</b>' });
    const html = await readPage(page.url + path);
    expect(html).toContain('&lt;b&gt;Vale');
    expect(html).not.toContain('<b>');
  });

  it('opens a slug that was typed in capitals', async () => {
    const { page } = await createTestPage(server);
    expect((await fetch(`${server.url}/with/${page.slug.toUpperCase()}`)).status).toBe(200);
  });

  it('answers for a page that is off as for an unknown slug', async () => {
    const { partner, page } = await createTestPage(server);
    await partner.api.patch('/personal-page').send({ isEnabled: false });
    expect(await readPage(page.url)).toBe(await readPage(`${server.url}/with/unknown`));
  });

  it('is unavailable while the partner is suspended', async () => {
    const { partner, page } = await createTestPage(server);
    const operator = await createTestOperator(server);
    await operator.api.post(`/operator/partners/${partner.id}/suspend`).send({}).expect(200);
    expect((await fetch(page.url)).status).toBe(404);
  });

  it.each(['/with/%00', '/with/%E0%A4', '/p/%00', '/p/1?partner=%00', '/p/1?partner=a&partner=b'])(
    'answers %s with a 404 page',
    async (path) => {
      const { status, headers } = await fetch(server.url + path);
      expect([status, headers.get('Content-Type')]).toEqual([404, 'text/html; charset=utf-8']);
    },
  );
});

describe('/with/:slug/card', () => {
  it("has a QR code that decodes to the page's link", async () => {
    const { page } = await createTestPage(server);
    const [, encodedSvg = ''] =
      /data:image\/svg\+xml,([^"]+)/.exec(await readPage(page.cardUrl)) ?? [];
    const pixels = await sharp(Buffer.from(decodeURIComponent(encodedSvg)), { density: 720 })
      .resize(400, 400)
      .ensureAlpha()
      .raw()
      .toBuffer();
    expect(decodeQr(new Uint8ClampedArray(pixels), 400, 400).data).toBe(page.url);
  });
});

describe('/p/:productId', () => {
  async function readProductPage(query = '', overrides?: Parameters<typeof createTestProduct>[1]) {
    const product = await createTestProduct(server, overrides);
    return readPage(`${server.url}/p/${product.id}${query}`);
  }

  it('shows both prices with their currency', async () => {
    expect(await readProductPage()).toMatch(/Adult.*MX\$1,500.*Child.*MX\$900/s);
  });

  it('shows no child price for an adults-only product', async () => {
    expect(await readProductPage('', { tags: ['adults_only'] })).not.toContain('MX$900');
  });

  it('shows no commission or selling tip', async () => {
    const { page } = await createTestPage(server);
    const html = await readProductPage(`?partner=${page.slug}`, {
      commissionType: 'fixed',
      commissionValue: 43_750,
      sellingTips: [{ es: 'Ofrécelo temprano', en: 'Offer it early' }],
    });
    expect(html).not.toMatch(/commission|437\.50|\b43750\b|Offer it early/i);
  });

  it('follows ?lang= over the browser', async () => {
    expect(await readProductPage('?lang=es')).toContain('<h1>Isla Mujeres en catamarán</h1>');
  });

  it('has a link preview with the name, price and photo', async () => {
    const { id } = await createTestProduct(server, { durationMinutes: 420 });
    const operator = await createTestOperator(server);
    await addProductPhoto(server.dependencies, operator, id, await createTestPhoto().toBuffer());
    const html = await readPage(`${server.url}/p/${id}`);
    const tags = [...html.matchAll(/property="og:(\w+)" content="(.*?)"/g)];
    expect(Object.fromEntries(tags.map(([, name, content]) => [name, content]))).toMatchObject({
      title: 'Isla Mujeres by catamaran',
      description: 'MX$1,500 per adult · Cancún · 7\u00a0h',
      image: expect.stringContaining(`${server.url}/`),
    });
  });

  it("carries the partner's form", async () => {
    const { page } = await createTestPage(server);
    const html = await readProductPage(`?partner=${page.slug}`);
    expect(html).toContain(`action="/with/${page.slug}/ask?lang=en"`);
  });

  it("shows the product without the partner while the partner's page is off", async () => {
    const { partner, page } = await createTestPage(server);
    await partner.api.patch('/personal-page').send({ isEnabled: false });
    const html = await readProductPage(`?partner=${page.slug}`);
    expect(html).toContain('Want to book?');
    expect(html).not.toMatch(/<form|Valeria/);
  });

  it("leads from an inactive product to the partner's page", async () => {
    const { page } = await createTestPage(server);
    const html = await readProductPage(`?partner=${page.slug}`, { active: false });
    expect(html).toMatch(/This experience isn’t available.*See more from Valeria/s);
  });

  it('uses no inline style or script, which its policy would block', async () => {
    const { page } = await createTestPage(server);
    const html = await readProductPage(`?partner=${page.slug}`);
    expect(html).not.toMatch(/<style| style=|<script(?![^>]* src=)| on\w+=/);
  });
});
