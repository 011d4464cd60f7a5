import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { useState } from 'react';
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

describe('a sheet', () => {
  it('can be opened again after it was closed', async () => {
    await renderScreen(SheetScreen);
    await userEvent.press(screen.getByRole('button', { name: 'Open' }));
    await userEvent.press(await screen.findByRole('button', { name: 'Confirm' }));
    await waitFor(() => expect(screen.queryByText('Message')).not.toBeOnTheScreen());
    await userEvent.press(screen.getByRole('button', { name: 'Open' }));
    expect(await screen.findByText('Message')).toBeOnTheScreen();
  });
});
