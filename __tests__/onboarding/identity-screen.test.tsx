import { act, fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';
import { ImageManipulator } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import { Linking } from 'react-native';
import { IdentityScreen } from '@/app/onboarding/identity-screen';
import type { User } from '@/store/api/account';
import { invalidateQueryRoots } from '@/store/query-client';
import { mockApi } from '../support/mock-api';
import { createUser, getCurrentRoute, renderScreen } from '../support/render';

jest.mock('expo-image-picker', () => ({
  CameraType: { front: 'front', back: 'back' },
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
}));
jest.mock('expo-image-manipulator', () => ({
  SaveFormat: { JPEG: 'jpeg' },
  ImageManipulator: { manipulate: jest.fn() },
}));

const CURP = 'RICV920314MQRSNL04';
const SUBMISSION = {
  legalName: 'Valeria Ríos Canul',
  birthDate: '1992-03-14',
  curp: CURP,
  rfc: null,
};
const REJECTED_ACCOUNT = { kycState: 'rejected', kycRejectReason: 'The ID is blurred.' } as const;
const resizeImage = jest.fn();

beforeEach(() => {
  const asset = { uri: 'file:///photo.heic', width: 3024, height: 4032 };
  jest
    .mocked(ImagePicker.launchImageLibraryAsync)
    .mockResolvedValue({ canceled: false, assets: [asset] });
  jest
    .mocked(ImagePicker.launchCameraAsync)
    .mockResolvedValue({ canceled: false, assets: [asset] });
  const saveAsync = async ({ format }: { format: string }) => ({ uri: `file:///photo.${format}` });
  jest
    .mocked(ImageManipulator.manipulate)
    .mockReturnValue({ resize: resizeImage, renderAsync: async () => ({ saveAsync }) } as never);
});

const renderIdentity = (me: Partial<User> = { kycState: 'none' }) =>
  renderScreen(IdentityScreen, { me });

const pressButton = async (name: string | RegExp) =>
  userEvent.press(await screen.findByRole('button', { name }));

async function pickPhoto(label: string, source = 'Choose from my photos') {
  await pressButton(`Add: ${label}`);
  await userEvent.press((await screen.findAllByRole('button', { name: source })).at(-1)!);
}

async function chooseBirthDate(date: string) {
  await pressButton(/Date of birth/);
  fireEvent.changeText(screen.getByTestId('picker-input'), date);
}

async function fillForm() {
  fireEvent.changeText(screen.getByLabelText('Full legal name'), SUBMISSION.legalName);
  await chooseBirthDate(SUBMISSION.birthDate);
  fireEvent.changeText(screen.getByLabelText('CURP'), CURP);
  await pickPhoto('Official ID');
  await pickPhoto('Selfie');
  await screen.findByRole('button', { name: 'Retake: Selfie' });
  await userEvent.press(screen.getByRole('checkbox'));
}

describe('the identity form', () => {
  it('shows the review state after a submission', async () => {
    mockApi.onPost('/kyc').reply(201, { ...SUBMISSION, state: 'pending' });
    await renderIdentity();
    await fillForm();
    await pressButton('Submit for review');
    expect(await screen.findByText('We’re reviewing your details')).toBeOnTheScreen();
  });

  it('uploads the JPEG instead of the picked file', async () => {
    mockApi.onPost('/kyc').reply(201, { ...SUBMISSION, state: 'pending' });
    const { services } = await renderIdentity();
    await fillForm();
    await pressButton('Submit for review');
    await screen.findByText('We’re reviewing your details');
    expect(services.createUploadPart).toHaveBeenCalledWith('file:///photo.jpeg', 'selfie.jpg');
  });

  it('counts the characters of a short CURP', async () => {
    await renderIdentity();
    fireEvent.changeText(screen.getByLabelText('CURP'), 'ricv 920314 mqrsnl0');
    await pressButton('Submit for review');
    expect(await screen.findByText('A CURP has 18 characters. This one has 17.')).toBeOnTheScreen();
  });

  it('clears a date mismatch when the birth date is corrected', async () => {
    await renderIdentity();
    await fillForm();
    await chooseBirthDate('1992-03-15');
    await pressButton('Submit for review');
    await screen.findByText(/doesn’t match your date of birth/);
    await chooseBirthDate(SUBMISSION.birthDate);
    await waitFor(() => expect(screen.queryByText(/doesn’t match your date of birth/)).toBeNull());
  });

  it('requires consent', async () => {
    await renderIdentity();
    await fillForm();
    await userEvent.press(screen.getByRole('checkbox'));
    await pressButton('Submit for review');
    expect(await screen.findByText('Agree to the notice to continue.')).toBeOnTheScreen();
  });

  it('keeps the values when the server refuses a photo', async () => {
    const fieldErrors = [{ path: 'selfie', code: 'file_too_large', message: '' }];
    mockApi.onPost('/kyc').reply(413, { code: 'file_too_large', fieldErrors });
    await renderIdentity();
    await fillForm();
    await pressButton('Submit for review');
    await screen.findByText('The photo is over 15 MB. Choose another.');
    expect(screen.getByLabelText('CURP')).toHaveDisplayValue(CURP);
  });

  it('submits again after a network failure', async () => {
    mockApi.onPost('/kyc').networkErrorOnce();
    mockApi.onPost('/kyc').reply(201, { ...SUBMISSION, state: 'pending' });
    await renderIdentity();
    await fillForm();
    await pressButton('Submit for review');
    await screen.findByText('Can’t connect, try again');
    await pressButton('Submit for review');
    expect(await screen.findByText('We’re reviewing your details')).toBeOnTheScreen();
  });

  it('leaves an untouched form on Later', async () => {
    await renderIdentity();
    await pressButton('Later');
    expect(getCurrentRoute()?.name).toBe('Tabs');
  });

  it('asks before Later discards typed values', async () => {
    await renderIdentity();
    fireEvent.changeText(screen.getByLabelText('CURP'), CURP);
    await pressButton('Later');
    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });
});

describe('picking a photo', () => {
  it('limits the longer side to 2,000 pixels', async () => {
    await renderIdentity();
    await pickPhoto('Official ID');
    await screen.findByRole('button', { name: 'Retake: Official ID' });
    expect(resizeImage).toHaveBeenCalledWith({ height: 2000 });
  });

  it('takes the selfie with the front camera', async () => {
    await renderIdentity();
    await pickPhoto('Selfie', 'Take a photo');
    await screen.findByRole('button', { name: 'Retake: Selfie' });
    expect(ImagePicker.launchCameraAsync).toHaveBeenCalledWith({ cameraType: 'front' });
  });

  it('leads to Settings when the camera permission is denied', async () => {
    const { services } = await renderIdentity();
    services.requestCameraPermission.mockResolvedValue(false);
    await pickPhoto('Selfie', 'Take a photo');
    await pressButton('Open Settings');
    expect(Linking.openSettings).toHaveBeenCalled();
  });

  it('explains a file that is not an image', async () => {
    jest.mocked(ImageManipulator.manipulate).mockImplementation(() => {
      throw new Error('Could not decode the image');
    });
    await renderIdentity();
    await pickPhoto('Selfie');
    expect(await screen.findByText(/isn’t a photo that we can read/)).toBeOnTheScreen();
  });
});

describe('a decision', () => {
  it('replaces the review state when the account is refetched', async () => {
    await renderIdentity({ kycState: 'pending' });
    mockApi.onGet('/me').reply(200, createUser({ kycState: 'approved' }));
    await act(() => invalidateQueryRoots('me'));
    expect(await screen.findByText('You’re ready to sell')).toBeOnTheScreen();
  });

  it('shows the reason for a rejection', async () => {
    await renderIdentity(REJECTED_ACCOUNT);
    expect(screen.getByText(/The ID is blurred\./)).toBeOnTheScreen();
  });

  it('prefills a resubmission', async () => {
    mockApi.onGet('/kyc').reply(200, { ...SUBMISSION, state: 'rejected' });
    await renderIdentity(REJECTED_ACCOUNT);
    await pressButton('Fix and resubmit');
    expect(await screen.findByLabelText('CURP')).toHaveDisplayValue(CURP);
  });
});
