import { describe, expect, it } from 'vitest';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../src/domain/calendar.ts';
import { createApiClient, createTestPartner } from '../support/factories.ts';
import { useTestServer } from '../support/use-test-server.ts';

const server = await useTestServer();
const api = createApiClient(server);
const EMAIL = 'valeria@example.com';

async function requestCode(email = EMAIL) {
  await api.post('/auth/request-code').send({ email }).expect(204);
  return server.inbox.getLatestCode(EMAIL);
}

const verifyCode = (code, email = EMAIL) => api.post('/auth/verify').send({ email, code });

async function submitWrongCodes(validCode, tryCount) {
  const wrongCode = validCode === '000000' ? '000001' : '000000';
  for (let index = 0; index < tryCount; index++) await verifyCode(wrongCode).expect(422);
}

describe('sign-in by code', () => {
  it('creates an unverified account on the first sign-in', async () => {
    const { body } = await verifyCode(await requestCode());
    const me = await createApiClient(server, body.sessionToken).get('/me');
    expect(me.body).toMatchObject({ email: EMAIL, kycState: 'none', teamId: null });
  });

  it('finds the account whatever the case and spacing of the address', async () => {
    const partner = await createTestPartner(server, { email: EMAIL });
    const { body } = await verifyCode(
      await requestCode(' Valeria@Example.COM\n'),
      'VALERIA@example.com',
    );
    const me = await createApiClient(server, body.sessionToken).get('/me');
    expect(me.body.id).toBe(partner.id);
  });

  it('accepts a code only once', async () => {
    const code = await requestCode();
    await verifyCode(code);
    expect((await verifyCode(code)).status).toBe(422);
  });

  it('refuses a code after 10 minutes', async () => {
    const code = await requestCode();
    server.clock.advance(10 * MINUTE_MS);
    expect((await verifyCode(code)).body.fieldErrors[0].code).toBe('code_expired');
  });

  it('accepts the first code after three wrong codes and a resend', async () => {
    const firstCode = await requestCode();
    await submitWrongCodes(firstCode, 3);
    await requestCode();
    expect((await verifyCode(firstCode)).status).toBe(200);
  });

  it('voids every code at the fifth wrong try, counted across a resend', async () => {
    await submitWrongCodes(await requestCode(), 3);
    const secondCode = await requestCode();
    await submitWrongCodes(secondCode, 2);
    expect((await verifyCode(secondCode)).status).toBe(422);
  });

  it('starts afresh after the codes were voided', async () => {
    await submitWrongCodes(await requestCode(), 5);
    const code = await requestCode();
    await submitWrongCodes(code, 4);
    expect((await verifyCode(code)).status).toBe(200);
  });

  it('refuses the sixth request in an hour', async () => {
    for (let index = 0; index < 5; index++) await requestCode();
    const response = await api.post('/auth/request-code').send({ email: EMAIL });
    expect([response.status, response.body.code]).toEqual([429, 'too_many_code_requests']);
  });

  it('locks an address for a day after 20 wrong codes', async () => {
    for (let index = 0; index < 4; index++) await submitWrongCodes(await requestCode(), 5);
    server.clock.advance(DAY_MS - HOUR_MS);
    const response = await api.post('/auth/request-code').send({ email: EMAIL });
    expect([response.status, response.body.code]).toEqual([429, 'too_many_wrong_codes']);
  });

  it('accepts a request again an hour after the fifth', async () => {
    for (let index = 0; index < 5; index++) await requestCode();
    server.clock.advance(HOUR_MS);
    expect((await api.post('/auth/request-code').send({ email: EMAIL })).status).toBe(204);
  });

  it('lets a signed-in device reauthenticate while sign-in is locked', async () => {
    const partner = await createTestPartner(server, { email: EMAIL });
    for (let index = 0; index < 4; index++) await submitWrongCodes(await requestCode(), 5);
    await partner.api.post('/auth/reauthentication/request-code');
    const response = await partner.api
      .post('/auth/reauthentication/verify')
      .send({ code: server.inbox.getLatestCode(EMAIL) });
    expect(response.status).toBe(204);
  });

  it('answers 503 when the code cannot be mailed', async () => {
    server.inbox.setAvailable(false);
    const response = await api.post('/auth/request-code').send({ email: EMAIL });
    expect([response.status, response.body.code]).toEqual([503, 'mail_unavailable']);
  });

  it('names the field of a malformed address', async () => {
    const response = await api.post('/auth/request-code').send({ email: 'valeria@' });
    expect(response.body.fieldErrors).toMatchObject([{ path: 'email', code: 'invalid_email' }]);
  });
});

describe('a reauthentication code', () => {
  async function requestReauthenticationCode() {
    const partner = await createTestPartner(server, { email: EMAIL });
    await partner.api.post('/auth/reauthentication/request-code').set('Accept-Language', 'en');
  }

  it('comes in a mail that names the changes it allows', async () => {
    await requestReauthenticationCode();
    const [mail] = server.inbox.getMails(EMAIL);
    expect(mail.text).toContain('change your CLABE or delete your account');
  });

  it('does not sign in', async () => {
    await requestReauthenticationCode();
    expect((await verifyCode(server.inbox.getLatestCode(EMAIL))).status).toBe(422);
  });
});
