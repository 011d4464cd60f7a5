import { beforeEach, describe, expect, it } from 'vitest';
import { addMilliseconds, DAY_MS, MINUTE_MS } from '../../src/domain/calendar.ts';
import { createTestPartner, type TestPartner } from '../support/factories.ts';
import { createTestLead } from '../support/lead-factories.ts';
import { useTestServer } from '../support/use-test-server.ts';

const server = await useTestServer();
let partner: TestPartner;
let leadPath: string;

beforeEach(async () => {
  partner = await createTestPartner(server);
  leadPath = `/leads/${(await createTestLead(server, partner)).id}`;
});

const updateLead = (changes: object) => partner.api.patch(leadPath).send(changes);
const markLost = () => updateLead({ state: 'lost', lostReason: 'too_expensive' });
const recordContact = (channel = 'message') =>
  partner.api.post(`${leadPath}/contacts`).send({ channel });
const addNote = (text: string) => partner.api.post(`${leadPath}/notes`).send({ text });
const setFollowUp = (delayMs: number) =>
  updateLead({ followUpAt: addMilliseconds(server.clock.getTime(), delayMs) });

async function listActivityTypes() {
  const { body } = await partner.api.get(leadPath);
  return body.activities.map((activity: { type: string }) => activity.type);
}

describe('state', () => {
  it('marks a lead contacted', async () => {
    const { body } = await updateLead({ state: 'contacted' });
    expect(body).toMatchObject({ state: 'contacted', contactedAt: '2027-01-11T14:41:00.000Z' });
  });

  it('records a repeated change once', async () => {
    await Promise.all([updateLead({ state: 'contacted' }), updateLead({ state: 'contacted' })]);
    expect(await listActivityTypes()).toEqual(['contacted', 'assigned']);
  });

  it('stores a free-text lost reason', async () => {
    const { body } = await updateLead({ state: 'lost', lostReason: '  Flight cancelled\n' });
    expect(body).toMatchObject({ state: 'lost', lostReason: 'Flight cancelled' });
  });

  it.each([
    [{ state: 'lost' }, 'lostReason'],
    [{ state: 'lost', lostReason: ' ' }, 'lostReason'],
    [{ state: 'lost', lostReason: 'x'.repeat(201) }, 'lostReason'],
    [{ lostReason: 'no_response' }, 'lostReason'],
    [{ state: 'won' }, 'state'],
    [{ followUpAt: 'tomorrow' }, 'followUpAt'],
  ])('refuses invalid changes %#', async (changes, path) => {
    const { status, body } = await updateLead(changes);
    expect([status, body.fieldErrors[0].path]).toEqual([422, path]);
  });

  it('reopens a lost lead', async () => {
    await markLost();
    const { body } = await updateLead({ state: 'new' });
    expect(body).toMatchObject({ state: 'new', lostReason: null, closedAt: null });
  });

  it('does not return a contacted lead to new', async () => {
    await updateLead({ state: 'contacted' });
    expect((await updateLead({ state: 'new' })).body.code).toBe('lead_contacted');
  });

  it('lists every step in the timeline, newest first', async () => {
    await recordContact('call');
    await addNote('Prefers mornings');
    await markLost();
    await updateLead({ state: 'contacted' });
    expect(await listActivityTypes()).toEqual(['reopened', 'lost', 'note', 'called', 'assigned']);
  });
});

describe('contacts', () => {
  it('moves a new lead to contacted', async () => {
    expect((await recordContact()).body.state).toBe('contacted');
  });

  it('keeps the time of the first contact', async () => {
    await recordContact();
    server.clock.advance(MINUTE_MS);
    expect((await recordContact()).body.contactedAt).toBe('2027-01-11T14:41:00.000Z');
  });

  it('leaves a lost lead lost', async () => {
    await markLost();
    expect((await recordContact()).body.state).toBe('lost');
  });

  it('completes a follow-up that is due', async () => {
    await setFollowUp(MINUTE_MS);
    server.clock.advance(MINUTE_MS);
    expect((await recordContact()).body.followUpAt).toBeNull();
  });

  it('keeps a follow-up that is still ahead', async () => {
    await setFollowUp(MINUTE_MS);
    expect((await recordContact()).body.followUpAt).toBe('2027-01-11T14:42:00.000Z');
  });
});

describe('notes', () => {
  it('keeps the line breaks of a note', async () => {
    const { body } = await addNote('Kids: 6 and 9\r\nNo seafood ');
    expect(body.activities[0]).toMatchObject({ type: 'note', text: 'Kids: 6 and 9\nNo seafood' });
  });

  it.each([' ', 'x'.repeat(1001)])('refuses a blank or overlong note %#', async (text) => {
    expect((await addNote(text)).status).toBe(422);
  });

  it('stores a repeated request once', async () => {
    await addNote('Prefers mornings');
    await addNote('Prefers mornings');
    expect(await listActivityTypes()).toEqual(['note', 'assigned']);
  });

  it('deletes a note', async () => {
    const { body } = await addNote('Prefers mornings');
    await partner.api.delete(`${leadPath}/notes/${body.activities[0].id}`).expect(200);
    expect(await listActivityTypes()).toEqual(['assigned']);
  });

  it('does not delete an activity that is not a note', async () => {
    const { body } = await partner.api.get(leadPath);
    const response = await partner.api.delete(`${leadPath}/notes/${body.activities[0].id}`);
    expect(response.status).toBe(404);
  });
});

describe('follow-up', () => {
  async function sweepAfter(delayMs: number) {
    server.clock.advance(delayMs);
    await server.runScheduledTask('send_follow_up_reminders');
  }

  async function listReminders() {
    const { body } = await partner.api.get('/notifications').set('Accept-Language', 'en');
    return body.items.filter((item: { kind: string }) => item.kind === 'lead_follow_up_due');
  }

  it.each([-MINUTE_MS, 366 * DAY_MS])('refuses a time %d ms away', async (delayMs) => {
    expect((await setFollowUp(delayMs)).body.fieldErrors[0].code).toBe('follow_up_out_of_range');
  });

  it('refuses a follow-up for a lost lead', async () => {
    await markLost();
    expect((await setFollowUp(MINUTE_MS)).body.code).toBe('lead_closed');
  });

  it('sends no reminder before the time', async () => {
    await setFollowUp(2 * MINUTE_MS);
    await sweepAfter(MINUTE_MS);
    expect(await listReminders()).toEqual([]);
  });

  it('sends one reminder when sweeps run concurrently', async () => {
    await setFollowUp(MINUTE_MS);
    await Promise.all([sweepAfter(MINUTE_MS), sweepAfter(0), sweepAfter(0)]);
    expect(await listReminders()).toMatchObject([{ title: 'Follow up with Olivia Walsh' }]);
  });

  it('reminds again after the follow-up is rescheduled', async () => {
    await setFollowUp(MINUTE_MS);
    await sweepAfter(MINUTE_MS);
    await setFollowUp(MINUTE_MS);
    await sweepAfter(MINUTE_MS);
    expect(await listReminders()).toHaveLength(2);
  });

  it.each([
    ['the follow-up is cleared', () => updateLead({ followUpAt: null })],
    ['the lead is lost', markLost],
  ])('sends no reminder after %s', async (_description, cancelFollowUp) => {
    await setFollowUp(MINUTE_MS);
    await cancelFollowUp();
    await sweepAfter(MINUTE_MS);
    expect(await listReminders()).toEqual([]);
  });
});
