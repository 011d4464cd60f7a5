import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { DEFAULT_PUSH_SETTINGS } from '@domain/notification';
import { NotificationSettingsScreen } from '@/app/notifications/notification-settings-screen';
import { queryClient } from '@/store/query-client';
import { getRequestBodies, mockApi } from '../support/mock-api';
import { renderScreen } from '../support/render';

const SETTING_URL = '/notification-settings/sale_expired';

// toBeChecked does not know Android's switch, whose prop is `on`.
function isSwitchOn(): boolean {
  const { props } = screen.getByLabelText('Link expired');
  return props.on ?? props.value;
}

/** Sets the switch to each of `values` before any save is answered. */
async function setSwitch(...values: boolean[]) {
  mockApi.onGet('/notification-settings').reply(200, DEFAULT_PUSH_SETTINGS);
  await renderScreen(NotificationSettingsScreen);
  const toggle = await screen.findByLabelText('Link expired');
  await act(async () => values.forEach((value) => fireEvent(toggle, 'valueChange', value)));
}

async function waitUntilSavesSettle() {
  await waitFor(() => expect(queryClient.isMutating()).toBe(0));
  // The screen renders on the query client's next notification.
  await act(() => new Promise((resolve) => setTimeout(resolve)));
}

it('saves a kind', async () => {
  mockApi.onPut(SETTING_URL).reply(204);
  await setSwitch(true);
  await waitUntilSavesSettle();
  expect(getRequestBodies('put', SETTING_URL)).toEqual([{ isPushEnabled: true }]);
});

it('moves the switch before the save is answered', async () => {
  mockApi.onPut(SETTING_URL).reply(() => new Promise(() => undefined));
  await setSwitch(true);
  await waitFor(() => expect(isSwitchOn()).toBe(true));
});

it('keeps the switch after a save', async () => {
  mockApi.onPut(SETTING_URL).reply(204);
  await setSwitch(true);
  await waitUntilSavesSettle();
  expect(isSwitchOn()).toBe(true);
});

it.each([[[true]], [[true, false]]])('restores the switch when saving %j fails', async (values) => {
  mockApi.onPut(SETTING_URL).networkError();
  await setSwitch(...values);
  await waitUntilSavesSettle();
  expect(isSwitchOn()).toBe(false);
});
