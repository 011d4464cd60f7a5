import { render, screen, userEvent } from '@testing-library/react-native';
import { NextPageButton } from '@/components/ui/next-page-button';

function renderButton(overrides = {}) {
  const query = {
    hasNextPage: true,
    isFetching: false,
    isFetchNextPageError: false,
    fetchNextPage: jest.fn(),
    ...overrides,
  };
  render(<NextPageButton query={query} />);
  return query;
}

describe('the next page button', () => {
  it('fetches the next page', async () => {
    const query = renderButton();
    await userEvent.press(screen.getByRole('button', { name: 'Show more' }));
    expect(query.fetchNextPage).toHaveBeenCalledTimes(1);
  });

  it('is absent after the last page', () => {
    renderButton({ hasNextPage: false });
    expect(screen.queryByRole('button')).not.toBeOnTheScreen();
  });

  it('is disabled during a fetch', () => {
    renderButton({ isFetching: true });
    expect(screen.getByRole('button')).toBeDisabled();
  });

  it('offers a retry after a page failed', () => {
    renderButton({ isFetchNextPageError: true });
    expect(screen.getByRole('button', { name: 'Try again' })).toBeOnTheScreen();
  });
});
