import { useMutation } from '@tanstack/react-query';
import { act, screen, userEvent } from '@testing-library/react-native';
import { navigationRef } from '@/app/navigation/navigation-ref';
import { Button } from '@/components/ui/button';
import { ApiError } from '@/store/api/api-error';
import { renderScreen } from '../support/render';

const NETWORK_ERROR = new ApiError('PATCH /me', 0, { code: 'network_error' });
const TOAST_TEXT = 'Can’t connect, try again';

/** Starts a write that stays pending. Returns the function that fails it. */
async function startWrite(meta) {
  let rejectRequest;
  const mutationFn = () => new Promise((_resolve, reject) => (rejectRequest = reject));
  function FormScreen() {
    const { mutate } = useMutation({ mutationFn, meta });
    return <Button label="Save" onPress={mutate} />;
  }
  await renderScreen(FormScreen);
  await userEvent.press(screen.getByRole('button', { name: 'Save' }));
  return () => act(async () => rejectRequest(NETWORK_ERROR));
}

const closeScreen = () => act(async () => navigationRef.goBack());

describe('a failed write', () => {
  it('shows a toast', async () => {
    const failWrite = await startWrite({});
    await failWrite();
    expect(screen.getByText(TOAST_TEXT)).toBeOnTheScreen();
  });

  it('shows no toast while its screen can show the error', async () => {
    const failWrite = await startWrite({ hasInlineError: true });
    await failWrite();
    expect(screen.queryByText(TOAST_TEXT)).not.toBeOnTheScreen();
  });

  it('shows a toast when the screen that would show the error has closed', async () => {
    const failWrite = await startWrite({ hasInlineError: true });
    await closeScreen();
    await failWrite();
    expect(screen.getByText(TOAST_TEXT)).toBeOnTheScreen();
  });

  it('shows no toast when it is silent', async () => {
    const failWrite = await startWrite({ isSilent: true });
    await closeScreen();
    await failWrite();
    expect(screen.queryByText(TOAST_TEXT)).not.toBeOnTheScreen();
  });
});
