import { act, screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';
import { ScreenScrollView } from '@/components/ui/screen';
import { renderScreen, setOnline } from '../support/render';

const getRefreshControl = () => screen.UNSAFE_getByType(RefreshControl);
const pullToRefresh = () => act(async () => void getRefreshControl().props.onRefresh());

function renderWithPendingRefetch() {
  const refetch = () => new Promise(() => undefined);
  return renderScreen(() => <ScreenScrollView onRefresh={refetch}>{null}</ScreenScrollView>);
}

describe('pull to refresh', () => {
  it('shows the spinner during the refetch', async () => {
    await renderWithPendingRefetch();
    await pullToRefresh();
    expect(getRefreshControl().props.refreshing).toBe(true);
  });

  it('shows no spinner while offline', async () => {
    await renderWithPendingRefetch();
    setOnline(false);
    await pullToRefresh();
    expect(getRefreshControl().props.refreshing).toBe(false);
  });

  it('hides the spinner when the connection is lost during the refetch', async () => {
    await renderWithPendingRefetch();
    await pullToRefresh();
    setOnline(false);
    expect(getRefreshControl().props.refreshing).toBe(false);
  });
});
