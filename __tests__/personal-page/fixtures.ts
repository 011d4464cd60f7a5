import type { PersonalPage } from '@/store/api/personal-page';
import { mockApi } from '../support/mock-api';

export const PAGE: PersonalPage = {
  slug: 'valeria-k7m4q9x',
  displayName: 'Valeria',
  isEnabled: true,
  url: 'https://sacbe.test/with/valeria-k7m4q9x',
  cardUrl: 'https://sacbe.test/with/valeria-k7m4q9x/card',
};

export function mockPersonalPage(overrides: Partial<PersonalPage> = {}): void {
  const page = { ...PAGE, ...overrides };
  mockApi.onGet('/personal-page').reply(200, page);
  mockApi.onPatch('/personal-page').reply(({ data }) => [200, { ...page, ...JSON.parse(data) }]);
}
