import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { addMilliseconds, MINUTE_MS } from '@domain/calendar';
import { LeadsScreen } from '@/app/leads/leads-screen';
import { waitForQueries } from '../catalog/wait-for-queries';
import { getRequestBodies, mockApi } from '../support/mock-api';
import { pressControl } from '../support/press-control';
import { getCurrentRoute, renderScreen, setOnline } from '../support/render';
import { createLead, LEAD_ID, LEAD_URL, mockLead, mockLeadList } from './lead-fixtures';

jest.useFakeTimers({ now: new Date('2027-01-11T14:41:00Z') });

const renderLeads = () => renderScreen(LeadsScreen, { routeNames: ['Lead'] });

function getLastListQuery() {
  return mockApi.history.get.findLast((request) => request.url === '/leads')?.params;
}

describe('the list', () => {
  it.each(['Olivia Walsh', 'Arrives tomorrow · 4 people', 'Catamaran & snorkel', 'New · 12 min'])(
    'shows %s on the card',
    async (text) => {
      const assignedAt = addMilliseconds(new Date(), -12 * MINUTE_MS).toISOString();
      mockLeadList([createLead({ assignedAt })]);
      await renderLeads();
      expect(await screen.findByText(text)).toBeOnTheScreen();
    },
  );

  it('groups leads by urgency', async () => {
    const urgencies = ['follow_up_due', 'arriving_soon', 'new', 'later'] as const;
    mockLeadList(urgencies.map((urgency) => createLead({ id: urgency, urgency })));
    await renderLeads();
    await screen.findByText('Later');
    expect(screen.getAllByRole('heading').map((heading) => heading.props.children)).toEqual([
      'Leads',
      'Follow-up due',
      'Arriving soon',
      'Later',
    ]);
  });

  it('opens a lead', async () => {
    mockLeadList([createLead()]);
    await renderLeads();
    await pressControl('Catamaran & snorkel');
    expect(getCurrentRoute()).toMatchObject({ name: 'Lead', params: { leadId: LEAD_ID } });
  });

  it('records a contact from the card', async () => {
    mockLeadList([createLead()]);
    mockLead();
    await renderLeads();
    await pressControl('Contact Olivia Walsh');
    expect(getRequestBodies('post', `${LEAD_URL}/contacts`)).toEqual([{ channel: 'message' }]);
  });

  it('filters by the chip that shows the count', async () => {
    mockLeadList([createLead()], { won: 3 });
    await renderLeads();
    await pressControl('Won 3', 'radio');
    expect(getLastListQuery()).toMatchObject({ state: 'won' });
  });

  it('searches open and closed leads', async () => {
    mockLeadList([createLead()]);
    await renderLeads();
    await pressControl('Search leads');
    fireEvent.changeText(screen.getByRole('searchbox'), ' walsh ');
    await waitFor(() => expect(getLastListQuery()).toEqual({ q: 'walsh' }));
  });
});

describe('the stored leads, offline', () => {
  async function renderOffline() {
    const phone = '+33612345678';
    const otherLead = createLead({ id: 'other', name: 'Chloé Martin', phone, state: 'contacted' });
    mockLeadList([createLead(), otherLead]);
    await renderLeads();
    await waitForQueries();
    setOnline(false);
  }

  async function searchOffline(text: string) {
    await renderOffline();
    await pressControl('Search leads');
    fireEvent.changeText(screen.getByRole('searchbox'), text);
  }

  const listContactLabels = () =>
    screen
      .getAllByRole('button', { name: /^Contact / })
      .map(({ props }) => props.accessibilityLabel);

  it.each(['martin chloe', '6 12 34'])('finds a stored lead by "%s"', async (text) => {
    await searchOffline(text);
    await waitFor(() => expect(listContactLabels()).toEqual(['Contact Chloé Martin']));
  });

  it('says that the results are the stored ones', async () => {
    await searchOffline('martin');
    expect(await screen.findByText(/Showing what is saved on this phone/)).toBeOnTheScreen();
  });

  it('fills a filter that was never loaded', async () => {
    await renderOffline();
    await pressControl('Contacted', 'radio');
    await waitFor(() => expect(listContactLabels()).toEqual(['Contact Chloé Martin']));
  });

  it('asks for a connection when no stored lead matches', async () => {
    await searchOffline('zanzibar');
    expect(await screen.findByRole('heading', { name: 'You’re offline' })).toBeOnTheScreen();
  });
});

describe('states', () => {
  it('tells a new account that no leads are assigned', async () => {
    mockLeadList([]);
    await renderLeads();
    expect(await screen.findByText('No leads assigned yet')).toBeOnTheScreen();
  });

  it('distinguishes having closed every lead from having none', async () => {
    mockLeadList([], { won: 2 });
    await renderLeads();
    expect(await screen.findByText('You’re all caught up')).toBeOnTheScreen();
  });

  it('reloads the list and the counts after a failure', async () => {
    mockApi.onGet(/^\/leads/).reply(500);
    await renderLeads();
    await screen.findByText('We couldn’t load this');
    mockApi.resetHandlers();
    mockLeadList([createLead()]);
    await pressControl('Try again');
    expect(await screen.findByRole('radio', { name: 'Open 1' })).toBeOnTheScreen();
  });

  it('opens WhatsApp offline and says that the contact was not recorded', async () => {
    mockLeadList([createLead()]);
    await renderLeads();
    await screen.findByText('Olivia Walsh');
    setOnline(false);
    await pressControl('Contact Olivia Walsh');
    expect(Linking.openURL).toHaveBeenCalledTimes(1);
    expect(await screen.findByText(/couldn’t record your contact/)).toBeOnTheScreen();
  });
});
