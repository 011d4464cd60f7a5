import { act, screen, userEvent, waitFor } from '@testing-library/react-native';
import { useState } from 'react';
import { BackHandler } from 'react-native';
import { navigationRef } from '@/app/navigation/navigation-ref';
import { Button } from '@/components/ui/button';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { renderScreen } from '../support/render';

function SheetScreen() {
  const [isOpen, setOpen] = useState(false);
  const closeSheet = () => setOpen(false);
  return (
    <>
      <Button label="Open" onPress={() => setOpen(true)} />
      <ConfirmSheet
        isOpen={isOpen}
        title="Title"
        message="Message"
        confirmLabel="Confirm"
        onConfirm={closeSheet}
        onClose={closeSheet}
      />
    </>
  );
}

async function openSheet() {
  await renderScreen(SheetScreen, { routeNames: ['Team'] });
  await userEvent.press(screen.getByRole('button', { name: 'Open' }));
  await screen.findByText('Message');
}

describe('a sheet', () => {
  it('can be opened again after it was closed', async () => {
    await openSheet();
    await userEvent.press(screen.getByRole('button', { name: 'Confirm' }));
    await waitFor(() => expect(screen.queryByText('Message')).not.toBeOnTheScreen());
    await userEvent.press(screen.getByRole('button', { name: 'Open' }));
    expect(await screen.findByText('Message')).toBeOnTheScreen();
  });

  it('hides its screen from screen readers', async () => {
    await openSheet();
    expect(screen.queryByRole('button', { name: 'Open' })).not.toBeOnTheScreen();
  });

  it('closes when another screen opens', async () => {
    await openSheet();
    await act(async () => navigationRef.navigate('Team'));
    expect(screen.queryByText('Message')).not.toBeOnTheScreen();
  });

  it("closes on Android's back button, which then does not leave the screen", async () => {
    const addListenerSpy = jest.spyOn(BackHandler, 'addEventListener');
    await openSheet();
    const [, handleBackPress] = addListenerSpy.mock.lastCall;
    const isHandled = await act(async () => handleBackPress());
    expect(isHandled).toBe(true);
    expect(screen.queryByText('Message')).not.toBeOnTheScreen();
  });
});
