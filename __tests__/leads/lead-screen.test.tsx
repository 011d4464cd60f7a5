import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import * as Clipboard from 'expo-clipboard';
import { Linking } from 'react-native';
import { addDays, toCancunDate, toInstant } from '@domain/calendar';
import { LeadScreen } from '@/app/leads/lead-screen';
import type { User } from '@/store/api/account';
import { refreshLeads } from '@/store/api/leads';
import { createProduct, mockCatalog } from '../catalog/catalog-fixtures';
import { waitForQueries } from '../catalog/wait-for-queries';
import { getRequestBodies, mockApi } from '../support/mock-api';
import { pressControl } from '../support/press-control';
import { getCurrentRoute, renderScreen, setOnline } from '../support/render';
import { createActivity, createLead, LEAD_ID, LEAD_URL, mockLead } from './lead-fixtures';

jest.useFakeTimers({ now: new Date('2027-01-11T14:41:00Z') });

async function renderLead(me?: Partial<User>) {
  mockCatalog([createProduct()]);
  const routeNames = ['ProductPicker', 'NewSale', 'Identity'];
  await renderScreen(LeadScreen, { params: { leadId: LEAD_ID }, me, routeNames });
  await screen.findByText('Olivia Walsh');
  await waitForQueries();
}

function getOpenedUrl(): string {
  return jest.mocked(Linking.openURL).mock.lastCall?.[0] ?? '';
}

const getOpenedText = () => decodeURIComponent(getOpenedUrl().split('?text=')[1] ?? '');
const getSentChanges = () => getRequestBodies('patch', LEAD_URL);
const getSentContacts = () => getRequestBodies('post', `${LEAD_URL}/contacts`);

async function typeNote(text: string) {
  await pressControl('Add note');
  fireEvent.changeText(await screen.findByLabelText('Note'), text);
}

describe('contacting', () => {
  it('acceptance check 10: Contact opens WhatsApp with the number and text, and the lead is contacted', async () => {
    mockLead(createLead(), { state: 'contacted' });
    await renderLead();
    await pressControl('Contact');

    expect(getOpenedUrl()).toMatch(/^https:\/\/wa\.me\/14165550123\?text=[^ &]+$/);
    expect(getOpenedText()).toMatch(/^Hi Olivia! I’m Valeria from Sacbé.*Catamaran & snorkel/);
    expect(await screen.findByText('Contacted')).toBeOnTheScreen();
  });

  it("writes in the lead's language", async () => {
    mockLead(createLead({ locale: 'es' }));
    await renderLead();
    await pressControl('Contact');
    expect(getOpenedText()).toMatch(/^¡Hola, Olivia! Soy Valeria/);
  });

  it('sends a follow-up to a lead that was already contacted', async () => {
    mockLead(createLead({ state: 'contacted' }));
    await renderLead();
    await pressControl('Contact');
    expect(getOpenedText()).toContain('How are your plans coming along?');
  });

  it('thanks a lead that has paid instead of asking whether it is still interested', async () => {
    mockLead(createLead({ state: 'won' }));
    await renderLead();
    await pressControl('Contact');
    expect(getOpenedText()).toContain('Thank you for booking');
  });

  it("recommends a product in the partner's own language without waiting for the server", async () => {
    mockLead();
    mockApi.onGet('/products/product-1/name').reply(() => new Promise(() => undefined));
    await renderLead();
    await pressControl('Send Isla Mujeres by catamaran');
    await pressControl('Open WhatsApp');
    expect(getOpenedText()).toContain('Isla Mujeres by catamaran');
  });

  it("recommends a product with its name in the lead's language and its page", async () => {
    mockLead(createLead({ locale: 'es' }));
    mockApi.onGet('/products/product-1/name').reply(200, { es: 'Catamarán', en: 'Catamaran' });
    await renderLead();
    await pressControl('Send Isla Mujeres by catamaran');
    await screen.findByText(/encantar: Catamarán/);
    await pressControl('Open WhatsApp');
    expect(getOpenedText()).toMatch(/Catamarán, MX\$1,500 .* https:\/\/sacbe\.test\/p\/product-1/);
  });

  it('copies the message and records nothing when WhatsApp cannot open', async () => {
    mockLead();
    await renderLead();
    jest.mocked(Linking.openURL).mockRejectedValue(new Error('No application handles the URL'));
    await pressControl('Contact');
    expect(Clipboard.setStringAsync).toHaveBeenCalledWith(expect.stringContaining('Hi Olivia!'));
    expect(getSentContacts()).toEqual([]);
  });

  it('sends the chosen template as an SMS', async () => {
    mockLead();
    await renderLead();
    await pressControl('Choose a message');
    await pressControl('Follow-up', 'radio');
    await pressControl('Send as SMS');
    expect(decodeURIComponent(getOpenedUrl())).toMatch(/^sms:\+14165550123\?&body=.*your plans/);
  });

  it('dials the number', async () => {
    mockLead();
    await renderLead();
    await pressControl('Call');
    expect(getOpenedUrl()).toBe('tel:+14165550123');
  });

  it('records a call', async () => {
    mockLead();
    await renderLead();
    await pressControl('Call');
    await waitForQueries();
    expect(getSentContacts()).toEqual([{ channel: 'call' }]);
  });

  it('copies the number', async () => {
    mockLead();
    await renderLead();
    await pressControl('More options');
    await pressControl(/Copy number/);
    expect(Clipboard.setStringAsync).toHaveBeenCalledWith('+14165550123');
  });
});

describe('changing the state', () => {
  it('marks the lead contacted', async () => {
    mockLead();
    await renderLead();
    await pressControl('Mark contacted');
    expect(getSentChanges()).toEqual([{ state: 'contacted' }]);
  });

  it('asks for a reason before marking the lead lost', async () => {
    mockLead();
    await renderLead();
    await pressControl('Lost');
    await pressControl('Mark as lost');
    expect(screen.getByText('Choose a reason or write your own.')).toBeOnTheScreen();
  });

  it('marks the lead lost with a listed reason', async () => {
    mockLead();
    await renderLead();
    await pressControl('Lost');
    await pressControl('Too expensive', 'radio');
    await pressControl('Mark as lost');
    expect(getSentChanges()).toEqual([{ state: 'lost', lostReason: 'too_expensive' }]);
  });

  it('marks the lead lost with a typed reason', async () => {
    mockLead();
    await renderLead();
    await pressControl('Lost');
    fireEvent.changeText(await screen.findByLabelText('Another reason'), 'Flight cancelled ');
    await pressControl('Mark as lost');
    expect(getSentChanges()).toEqual([{ state: 'lost', lostReason: 'Flight cancelled' }]);
  });

  it('reopens a lost lead in the state that it had', async () => {
    const contactedAt = new Date().toISOString();
    mockLead(createLead({ state: 'lost', lostReason: 'no_response', contactedAt }));
    await renderLead();
    await pressControl('Reopen');
    expect(getSentChanges()).toEqual([{ state: 'contacted' }]);
  });

  it('says so when the lead is won while it is open', async () => {
    mockLead();
    await renderLead();
    mockLead(createLead({ state: 'won' }));
    await act(refreshLeads);
    expect(await screen.findByText(/Olivia has paid/)).toBeOnTheScreen();
  });

  it('says so when an update finds the lead reassigned', async () => {
    mockLead();
    await renderLead();
    mockApi.resetHandlers();
    mockApi.onAny(LEAD_URL).reply(404, { code: 'not_found' });
    await pressControl('Mark contacted');
    expect(await screen.findByText('This lead is no longer yours')).toBeOnTheScreen();
  });
});

describe('follow-up', () => {
  const tomorrow = addDays(toCancunDate(new Date()), 1);

  it('sets a reminder for tomorrow morning', async () => {
    mockLead(createLead({ state: 'contacted' }));
    await renderLead();
    await pressControl('Remind me');
    await pressControl(/Tomorrow morning/);
    expect(getSentChanges()).toEqual([{ followUpAt: toInstant(tomorrow, '09:00').toISOString() }]);
  });

  it('reads a picked time as Cancún time', async () => {
    mockLead(createLead({ state: 'contacted' }));
    await renderLead();
    await pressControl('Remind me');
    await pressControl('Pick a date and time');
    await pressControl(/Cancún time/);
    fireEvent.changeText(screen.getByTestId('picker-input'), '16:30');
    await pressControl('Save');
    expect(getSentChanges()).toEqual([{ followUpAt: `${tomorrow}T21:30:00.000Z` }]);
  });

  it('removes a reminder', async () => {
    mockLead(createLead({ followUpAt: toInstant(tomorrow).toISOString() }));
    await renderLead();
    await pressControl(/Follow up:/);
    await pressControl('Remove reminder');
    expect(getSentChanges()).toEqual([{ followUpAt: null }]);
  });
});

describe('notes', () => {
  const note = createActivity({ id: 2, type: 'note', text: 'Room 412' });

  it('shows a saved note', async () => {
    mockLead(createLead(), { activities: [note] });
    await renderLead();
    await typeNote('Room 412');
    await pressControl('Save note');
    await waitForQueries();
    expect(screen.getByText('Room 412')).toBeOnTheScreen();
  });

  it('keeps the typed note when the save fails', async () => {
    mockLead();
    mockApi.onPost(`${LEAD_URL}/notes`).networkError();
    await renderLead();
    await typeNote('Room 412');
    await pressControl('Save note');
    await screen.findByText('Can’t connect, try again');
    expect(screen.getByLabelText('Note')).toHaveDisplayValue('Room 412');
  });

  it('keeps the typed note when the sheet is closed', async () => {
    mockLead();
    await renderLead();
    await typeNote('Room 412');
    await pressControl('Close');
    await pressControl(/Unsaved note/);
    expect(await screen.findByLabelText('Note')).toHaveDisplayValue('Room 412');
  });

  it('deletes a note after confirmation', async () => {
    mockLead(createLead({ activities: [note] }), { activities: [] });
    await renderLead();
    await pressControl('Delete note');
    await act(async () => fireEvent.press(await screen.findByText('Delete note')));
    await waitFor(() => expect(screen.queryByText(/Private note/)).not.toBeOnTheScreen());
  });
});

describe('selling', () => {
  const expectedPrefill = {
    leadId: LEAD_ID,
    customerName: 'Olivia Walsh',
    customerPhone: '+14165550123',
    customerEmail: 'olivia@example.com',
    customerLocale: 'en',
    adults: 4,
    date: createLead().arrivalDate,
  };

  it("shows a team member's own share of a match for the whole party", async () => {
    mockLead();
    await renderLead({ teammatePercents: [70] });
    expect(await screen.findByText('Earn $180')).toBeOnTheScreen();
  });

  it('opens the product picker with the prefill', async () => {
    mockLead();
    await renderLead();
    await pressControl('Create sale');
    expect(getCurrentRoute()).toMatchObject({
      name: 'ProductPicker',
      params: { prefill: expectedPrefill },
    });
  });

  it('opens the form directly from a match', async () => {
    mockLead();
    await renderLead();
    await pressControl('Sell Isla Mujeres by catamaran');
    expect(getCurrentRoute()).toMatchObject({
      name: 'NewSale',
      params: { productId: 'product-1', prefill: expectedPrefill },
    });
  });

  it('limits a large party to the size of one sale', async () => {
    mockLead(createLead({ partySize: 45 }));
    await renderLead();
    await pressControl('Create sale');
    expect(getCurrentRoute()?.params).toMatchObject({ prefill: { adults: 20 } });
  });

  it('disables Create sale offline', async () => {
    mockLead();
    await renderLead();
    setOnline(false);
    expect(screen.getByRole('button', { name: 'Create sale' })).toBeDisabled();
  });

  it('says why Create sale is disabled', async () => {
    mockLead();
    await renderLead();
    setOnline(false);
    expect(screen.getByText('Connect to create a sale.')).toBeOnTheScreen();
  });
});
