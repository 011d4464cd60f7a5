import { seedDemoCatalog } from '../../server/dev/demo/catalog/seed-demo-catalog.ts';
import { addMilliseconds, HOUR_MS, MINUTE_MS } from '../../server/src/domain/calendar.ts';
import {
  createTestOperator,
  createTestPartner,
  createTestProduct,
  type TestPartner,
} from '../../server/test/support/factories.ts';
import { createTestLead } from '../../server/test/support/lead-factories.ts';
import { createTestSale, payTestSale } from '../../server/test/support/sale-factories.ts';
import type { TestServer } from '../../server/test/support/test-server.ts';
import type { AppDriver } from '../support/app-driver.ts';
import { expect, test } from '../support/fixtures.ts';
import { enlargeText } from '../support/large-text.ts';

const TRAVELLERS = {
  en: { name: 'Olivia Walsh', phone: '+14165550123' },
  es: {
    name: 'María Guadalupe Hernández de la Garza',
    phone: '+528112345678',
    interest: 'Cenotes y ruinas mayas con tres niños y los abuelos, de preferencia por la mañana',
    partySize: 12,
    locale: 'es',
  },
} as const;

const INTERESTS = {
  party: { en: 'Bachelor party', es: 'Despedida de soltero' },
  dinner: { en: 'Anniversary dinner', es: 'Cena de aniversario' },
  dive: { en: 'First dive, not certified', es: 'Primer buceo, sin certificación' },
  transfer: { en: 'Airport transfer', es: 'Traslado del aeropuerto' },
  sail: { en: 'Private catamaran, sunset', es: 'Catamarán privado al atardecer' },
};
const NOTES = {
  en: 'Hotel Coral, room 412.\nKids: 6, 9.',
  es: 'Hotel Coral, habitación 412.\nNiños: 6 y 9.',
};

async function seedLeadList(server: TestServer, partner: TestPartner, app: AppDriver) {
  const createLead = (
    name: string,
    interest: keyof typeof INTERESTS,
    arrivalDate: string,
    partySize = 2,
  ) =>
    createTestLead(server, partner, {
      name,
      interest: INTERESTS[interest][app.locale],
      arrivalDate,
      partySize,
    });
  const updateLead = (lead: { id: string }, changes: object) =>
    partner.api.patch(`/leads/${lead.id}`).send(changes).expect(200);
  const getTimeIn = (delayMs: number) => addMilliseconds(server.clock.getTime(), delayMs);

  const dueLead = await createLead('Noah Fischer', 'party', '2027-01-22', 9);
  await updateLead(dueLead, { state: 'contacted', followUpAt: getTimeIn(MINUTE_MS) });
  const soonLead = await createLead('Mateo Silva', 'dinner', '2027-01-14');
  await updateLead(soonLead, { state: 'contacted', followUpAt: getTimeIn(5 * HOUR_MS) });
  const laterLead = await createLead('Jonas Berg', 'dive', '2027-02-02');
  await updateLead(laterLead, { state: 'contacted' });
  const lostLead = await createLead('Chloé Martin', 'transfer', '2027-01-16');
  await updateLead(lostLead, { state: 'lost', lostReason: 'booked_elsewhere' });
  await createLead('Hana Kim', 'sail', '2027-01-24', 6);
  server.clock.advance(20 * MINUTE_MS);
  await createTestLead(server, partner, TRAVELLERS[app.locale]);
  server.clock.advance(12 * MINUTE_MS);
}

function selectFilter(app: AppDriver, filter: string) {
  return app.page.getByRole('radio', { name: app.translate(`leads.filters.${filter}`) }).click();
}

test('leads tab without leads', async ({ app, server, capture }) => {
  const partner = await createTestPartner(server, { locale: app.locale });
  const stopPending = await app.breakRoute('/leads(/counts)?', 'pending');
  await app.open(partner);
  await app.openTab('Leads');
  await capture('leads-list-loading');

  await stopPending();
  const stopFailing = await app.breakRoute('/leads(/counts)?', 'error');
  await app.restart();
  await app.openTab('Leads');
  await expect(app.getText(app.translate('common.loadFailed'))).toBeVisible();
  await capture('leads-list-error');

  await stopFailing();
  await app.getButton(app.translate('common.retry')).click();
  await expect(app.getText(app.translate('leads.emptyTitle'))).toBeVisible();
  await app.setOffline(true);
  await capture('leads-list-empty-offline');
});

test('leads tab', async ({ app, server, capture }) => {
  const partner = await createTestPartner(server, { locale: app.locale });
  await seedLeadList(server, partner, app);
  await app.open(partner);
  await app.openTab('Leads');
  await expect(app.getText('Noah Fischer')).toBeVisible();
  await capture('leads-list');
  await app.getText('Noah Fischer').hover();
  await app.page.mouse.wheel(0, 2000);
  await capture('leads-list-end');

  await selectFilter(app, 'lost');
  await capture('leads-list-lost');
  await selectFilter(app, 'won');
  await capture('leads-list-won-empty');

  await app.getButton(app.translate('leads.search')).click();
  const searchField = app.page.getByRole('searchbox', {
    name: app.translate('leads.searchPlaceholder'),
  });
  await searchField.fill('ma');
  await expect(app.getText('Chloé Martin')).toBeVisible();
  await capture('leads-list-search');
  await searchField.fill('zanzibar');
  await expect(app.getText(app.translate('leads.noResultsTitle'))).toBeVisible();
  await capture('leads-list-search-empty');

  await app.setOffline(true);
  await searchField.fill('hana');
  await expect(app.getText('Hana Kim')).toBeVisible();
  await capture('leads-list-search-offline');
  await searchField.fill('nobody');
  await expect(app.getText(app.translate('common.offlineMessage'))).toBeVisible();
  await capture('leads-list-search-offline-empty');
});

test('lead and its sheets', async ({ app, server, capture }) => {
  await seedDemoCatalog(server.dependencies, await createTestOperator(server));
  const partner = await createTestPartner(server, { locale: app.locale });
  const lead = await createTestLead(server, partner, TRAVELLERS[app.locale]);
  const pressButton = (key: string) => app.getButton(app.translate(key)).click();
  server.clock.advance(12 * MINUTE_MS);
  await app.open(partner, `sacbe://leads/${lead.id}`);
  await expect(app.getText(app.translate('leads.earnUpTo'))).toBeVisible();
  await capture('leads-detail-new');

  await pressButton('leads.message.choose');
  await capture('leads-sheet-message');
  await pressButton('common.close');

  await pressButton('common.moreOptions');
  await capture('leads-sheet-menu');
  await pressButton('leads.followUp.title');
  await capture('leads-sheet-follow-up');
  await pressButton('leads.followUp.custom');
  await capture('leads-sheet-follow-up-custom');
  await pressButton('common.save');
  await pressButton('leads.markContacted');
  await expect(app.getButton(app.translate('leads.followUp.remindMe'))).toBeVisible();
  await capture('leads-detail-contacted');

  await pressButton('leads.sendProductName');
  await capture('leads-sheet-message-product');
  await pressButton('common.close');
  await capture('leads-detail-matches');

  await pressButton('leads.note.add');
  await capture('leads-sheet-note');
  await app.getInput(app.translate('leads.note.label')).fill(NOTES[app.locale]);
  const stopFailing = await app.breakRoute('/leads/*/notes', 'error');
  await pressButton('leads.note.save');
  await expect(app.getText(app.translate('errors.internal_error'))).toBeVisible();
  await capture('leads-sheet-note-failed');
  await stopFailing();
  await pressButton('leads.note.save');
  await app.getText(app.translate('leads.activity.assigned')).scrollIntoViewIfNeeded();
  await capture('leads-detail-activity');
  await pressButton('leads.note.delete');
  await capture('leads-sheet-note-delete');
  await pressButton('common.close');

  await pressButton('leads.markLost');
  await capture('leads-sheet-lost');
  await pressButton('leads.lost.confirm');
  await capture('leads-sheet-lost-invalid');
  await app.getText(app.translate('leads.lost.reasons.too_expensive')).click();
  await pressButton('leads.lost.confirm');
  await app.getText(app.translate('leads.lostTitle')).scrollIntoViewIfNeeded();
  await capture('leads-detail-lost');
});

test('lead picker in the sale form', async ({ app, server, capture }) => {
  const partner = await createTestPartner(server, { locale: app.locale });
  const product = await createTestProduct(server);
  await seedLeadList(server, partner, app);
  await app.open(partner);
  await app.navigate('NewSale', { productId: product.id });
  await app.getButton(app.translate('sales.form.lead')).click();
  await expect(app.getText('Noah Fischer')).toBeVisible();
  await capture('leads-sheet-picker');

  const searchField = app.page.getByRole('searchbox').last();
  await searchField.fill('zanzibar');
  await expect(app.getText(app.translate('leads.picker.noResults'))).toBeVisible();
  await capture('leads-sheet-picker-empty');
  await app.breakRoute('/leads', 'error');
  await searchField.fill('nobody');
  await expect(app.getText(app.translate('common.loadFailed'))).toBeVisible();
  await capture('leads-sheet-picker-error');
});

test('lead that changes while it is open', async ({ app, server, capture }) => {
  const partner = await createTestPartner(server, { locale: app.locale });
  const lead = await createTestLead(server, partner, TRAVELLERS[app.locale]);
  const otherLead = await createTestLead(server, partner, {
    name: 'Hana Kim',
    interest: INTERESTS.sail[app.locale],
  });
  await createTestSale(server, partner, { leadId: lead.id, slot: '14:00' });
  const sale = await createTestSale(server, partner, { leadId: lead.id });

  const stopPending = await app.breakRoute(`/leads/${lead.id}`, 'pending');
  await app.open(partner, `sacbe://leads/${lead.id}`);
  await capture('leads-detail-loading');
  await stopPending();

  const stopFailing = await app.breakRoute(`/leads/${lead.id}`, 'error');
  await app.restart();
  await expect(app.getText(app.translate('common.loadFailed'))).toBeVisible();
  await capture('leads-detail-error');
  await stopFailing();
  await app.getButton(app.translate('common.retry')).click();
  await expect(app.getText(app.translate('leads.sales'))).toBeVisible();

  await payTestSale(server, sale);
  await expect(app.getText(app.translate('leads.wonTitle'))).toBeVisible();
  await app.page.getByTestId('toast').waitFor({ state: 'hidden' });
  await capture('leads-detail-won');
  await app.getText(app.translate('leads.sales')).evaluate((element) => element.scrollIntoView());
  await capture('leads-detail-sales');
  await app.getButton(app.translate('leads.message.choose')).click();
  await capture('leads-sheet-message-won');
  await app.getButton(app.translate('common.close')).click();

  await app.navigate('Lead', { leadId: otherLead.id });
  await expect(app.getText('Hana Kim')).toBeVisible();
  await app.setOffline(true);
  await capture('leads-detail-offline');
  await app.setOffline(false);

  await app.getButton(app.translate('leads.note.add')).click();
  await app.getInput(app.translate('leads.note.label')).fill(NOTES[app.locale]);
  const operator = await createTestOperator(server);
  const { id: assignedTo } = await createTestPartner(server);
  await operator.api.patch(`/operator/leads/${otherLead.id}`).send({ assignedTo }).expect(200);
  await expect(app.getText(app.translate('leads.reassignedTitle'))).toBeVisible();
  await capture('leads-detail-reassigned');
});

test('large text', async ({ app, server, capture }) => {
  await seedDemoCatalog(server.dependencies, await createTestOperator(server));
  const partner = await createTestPartner(server, { locale: app.locale });
  await createTestLead(server, partner, TRAVELLERS[app.locale]);
  await app.open(partner);
  await app.openTab('Leads');
  const name = app.getText(TRAVELLERS[app.locale].name);
  await expect(name).toBeVisible();
  await enlargeText(app.page);
  await capture('leads-list-large-text');

  await name.click();
  await expect(app.getText(app.translate('leads.activity.assigned'))).toBeVisible();
  await enlargeText(app.page);
  await capture('leads-detail-large-text');
  await app
    .getText(app.translate('leads.markLost'))
    .evaluate((element) => element.scrollIntoView());
  await capture('leads-detail-large-text-matches');
});
