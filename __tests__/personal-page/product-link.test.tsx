import { screen, waitFor } from '@testing-library/react-native';
import { Text } from 'react-native';
import type { Locale } from '@domain/locale';
import { useProductLink } from '@/hooks/use-product-link';
import { queryClient } from '@/store/query-client';
import { renderScreen } from '../support/render';
import { mockPersonalPage, PAGE } from './fixtures';

const PRODUCT_URL = 'https://sacbe.test/p/product-1';

async function renderLink(locale?: Locale) {
  function LinkScreen() {
    return <Text testID="link">{useProductLink()({ pageUrl: PRODUCT_URL }, locale)}</Text>;
  }
  await renderScreen(LinkScreen);
  await waitFor(() => expect(queryClient.getQueryData(['personal-page'])).toBeDefined());
  return screen.getByTestId('link');
}

it("names the partner's page while it is on", async () => {
  mockPersonalPage();
  const link = await renderLink('es');
  await waitFor(() =>
    expect(link).toHaveTextContent(`${PRODUCT_URL}?partner=${PAGE.slug}&lang=es`),
  );
});

it('is the plain link while the page is off', async () => {
  mockPersonalPage({ isEnabled: false });
  expect(await renderLink()).toHaveTextContent(PRODUCT_URL);
});
