import { describe, expect, it } from 'vitest';
import { formatDate } from '../../src/domain/date-format.ts';
import { PRIVACY_NOTICE_VERSION } from '../../src/domain/identity.ts';
import { createApiClient } from '../support/factories.ts';
import { useTestServer } from '../support/use-test-server.ts';

const server = await useTestServer();
const getPageHtml = async (path: string) => (await createApiClient(server).get(path)).text;

describe('legal pages', () => {
  it.each([
    ['/terms', 'Términos'],
    ['/terms?lang=en', 'Terms'],
    ['/privacy', 'Aviso de privacidad'],
    ['/privacy?lang=en', 'Privacy notice'],
    ['/delete-account', 'Eliminar tu cuenta'],
    ['/delete-account?lang=en', 'Delete your account'],
  ])('serves %s without a session', async (path, title) => {
    expect(await getPageHtml(path)).toContain(`<h1>${title}</h1>`);
  });

  it('shows the version of the privacy notice that consents record', async () => {
    const versionDate = formatDate(PRIVACY_NOTICE_VERSION, 'en', 'long');
    expect(await getPageHtml('/privacy?lang=en')).toContain(`Version of ${versionDate}`);
  });

  it('identifies the configured operator in the privacy notice', async () => {
    expect(await getPageHtml('/privacy')).toContain(server.dependencies.config.OPERATOR_RFC);
  });
});
