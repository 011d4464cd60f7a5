import { fireEvent, screen } from '@testing-library/react-native';
import { TeamSplitsScreen } from '@/app/team/team-splits-screen';
import { getRequestBodies, mockApi } from '../support/mock-api';
import { pressControl } from '../support/press-control';
import { renderScreen, setOnline } from '../support/render';
import { mockTeam, TEAM } from './fixtures';

async function renderSplits() {
  mockTeam(TEAM);
  await renderScreen(TeamSplitsScreen);
  await screen.findByText('Splits total 100%.');
}

function typePercent(name: string, text: string) {
  fireEvent.changeText(screen.getByLabelText(`Percentage for ${name}`), text);
}

describe('editing splits', () => {
  it('acceptance check 4: refuses 60/30 with "must total 100" and sends nothing', async () => {
    await renderSplits();
    typePercent('Valeria Ríos', '60');
    await pressControl('Save splits');
    await screen.findByText('The splits were not saved');
    expect(screen.getByText('Splits must total 100. 10% is not assigned.')).toBeOnTheScreen();
    expect(mockApi.history.put).toEqual([]);
  });

  it('names the excess over 100', async () => {
    await renderSplits();
    await pressControl('Increase: Percentage for Diego Mena');
    expect(screen.getByText(/That is 5% too much/)).toBeOnTheScreen();
  });

  it.each([
    ['45%', '$135 of each $300'],
    ['', '$0 of each $300'],
    ['250', '$300 of each $300'],
  ])('shows the typed %j as %s', async (text, expectedExample) => {
    await renderSplits();
    typePercent('Diego Mena', text);
    expect(screen.getByText(expectedExample)).toBeOnTheScreen();
  });

  it('saves stepped and typed percentages', async () => {
    mockApi.onPut('/team/splits').reply(200, TEAM);
    await renderSplits();
    await pressControl('Decrease: Percentage for Valeria Ríos');
    typePercent('Diego Mena', '35');
    await pressControl('Save splits');
    await screen.findByText('Splits saved');
    const splits = [
      { userId: 'user-1', splitPercent: 65 },
      { userId: 'user-2', splitPercent: 35 },
    ];
    expect(getRequestBodies('put', '/team/splits')).toEqual([{ splits }]);
  });

  it('keeps the edits when the phone is offline', async () => {
    await renderSplits();
    typePercent('Valeria Ríos', '50');
    typePercent('Diego Mena', '50');
    setOnline(false);
    await pressControl('Save splits');
    await screen.findByText('You’re offline. Connect to make this change.');
    expect(screen.getByLabelText('Percentage for Diego Mena')).toHaveDisplayValue('50');
  });

  it('asks before discarding an edit', async () => {
    await renderSplits();
    typePercent('Valeria Ríos', '60');
    await pressControl('Back');
    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });

  it('shows no form to a partner who no longer owns the team', async () => {
    mockTeam({ ...TEAM, ownerId: 'user-2' });
    await renderScreen(TeamSplitsScreen);
    expect(await screen.findByText('For the team’s owner only')).toBeOnTheScreen();
  });
});
