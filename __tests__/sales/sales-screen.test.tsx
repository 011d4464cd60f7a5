import { fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';
import { SalesScreen } from '@/app/sales/sales-screen';
import { createPage, mockApi } from '../support/mock-api';
import { renderScreen, setOnline } from '../support/render';
import { createSale } from './sale-fixtures';

const OTHER_SALE = createSale({ id: 'sale-2', code: 'R3W8H5NB', customerName: 'Lucas Moreau' });

/** Answers OTHER_SALE to a request with the parameter `name` set to `value`, and the base sale otherwise. */
async function openList([name, value], me = {}) {
  mockApi.onGet('/sales/counts').reply(200, { awaiting_payment: 1, paid: 2 });
  mockApi
    .onGet('/sales')
    .reply(({ params }) => [200, createPage([params[name] === value ? OTHER_SALE : createSale()])]);
  await renderScreen(SalesScreen, { me });
  await screen.findByText('Emily Carter');
}

describe('the sales list', () => {
  it('filters by state', async () => {
    await openList(['state', 'paid']);
    await userEvent.press(screen.getByRole('radio', { name: 'Paid 2' }));
    expect(await screen.findByText('Lucas Moreau')).toBeOnTheScreen();
  });

  it('searches by customer', async () => {
    await openList(['q', 'lucas']);
    fireEvent.changeText(screen.getByLabelText('Customer or booking code'), ' lucas ');
    expect(await screen.findByText('Lucas Moreau')).toBeOnTheScreen();
  });

  it.each(['MOREAU lúcas', 'r3w8-h5nb'])(
    'finds %j in the cached list while offline',
    async (text) => {
      mockApi.onGet('/sales').reply(200, createPage([createSale(), OTHER_SALE]));
      await renderScreen(SalesScreen);
      await screen.findByText('Emily Carter');
      setOnline(false);
      fireEvent.changeText(screen.getByLabelText('Customer or booking code'), text);
      await waitFor(() => expect(screen.queryByText('Emily Carter')).not.toBeOnTheScreen());
      expect(screen.getByText('Lucas Moreau')).toBeOnTheScreen();
    },
  );

  it("lets a team's owner see the team's sales", async () => {
    await openList(['scope', 'team'], { isTeamOwner: true });
    await userEvent.press(screen.getByRole('radio', { name: 'Team' }));
    expect(await screen.findByText('Lucas Moreau')).toBeOnTheScreen();
  });

  it('loads the next page at the end of the list', async () => {
    mockApi
      .onGet('/sales')
      .reply(({ params }) => [
        200,
        params.cursor ? createPage([OTHER_SALE]) : { items: [createSale()], nextCursor: 'cursor' },
      ]);
    await renderScreen(SalesScreen);
    expect(await screen.findByText('Lucas Moreau')).toBeOnTheScreen();
  });

  it('shows a failure as an error and not as an empty list', async () => {
    mockApi.onGet('/sales').reply(500, { code: 'internal_error' });
    await renderScreen(SalesScreen);
    expect(await screen.findByRole('button', { name: 'Try again' })).toBeOnTheScreen();
  });
});
