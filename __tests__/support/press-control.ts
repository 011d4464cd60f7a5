import { act, fireEvent, screen } from '@testing-library/react-native';

/** Waits for the control, presses it, and flushes the updates that follow. */
export async function pressControl(name: string | RegExp, role = 'button'): Promise<void> {
  const element = await screen.findByRole(role, { name });
  await act(async () => fireEvent.press(element));
}
