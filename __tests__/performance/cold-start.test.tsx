import { renderAsync, screen } from '@testing-library/react-native';
import { App } from '@/app/app';
import { createProduct, mockCatalog } from '../catalog/catalog-fixtures';
import { mockApi } from '../support/mock-api';
import { renderApp, terminateApp } from '../support/render-app';
import { createTestServices, TEST_TOKENS } from '../support/test-services';

describe('a cold start', () => {
  it('shows the cached catalog before any request returns', async () => {
    mockCatalog([createProduct({ name: 'Catamaran' })]);
    await renderApp();
    await screen.findAllByText('Catamaran');
    await terminateApp();

    mockApi.reset();
    mockApi.onAny().reply(() => new Promise(() => undefined));
    await renderAsync(<App services={createTestServices(TEST_TOKENS)} />);

    expect(await screen.findAllByText('Catamaran')).not.toHaveLength(0);
  });
});
