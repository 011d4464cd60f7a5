import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { IdentityScreen } from '@/app/onboarding/identity-screen';
import type { User } from '@/store/api/account';
import { invalidateQueryRoots } from '@/store/query-client';
import { mockApi } from '../support/mock-api';
import { pressControl } from '../support/press-control';
import { createUser, getCurrentRoute, renderScreen } from '../support/render';

jest.mock('@/components/identity/pick-photo', () => ({
  pickPhoto: async () => ({ status: 'picked', uri: 'file:///photo.jpeg' }),
}));

const CURP = 'RICV920314MQRSNL04';
const SUBMISSION = {
  legalName: 'Valeria Ríos Canul',
  birthDate: '1992-03-14',
  curp: CURP,
  rfc: null,
};
const REJECTED_ACCOUNT = { kycState: 'rejected', kycRejectReason: 'The ID is blurred.' } as const;

const renderIdentity = (me: Partial<User> = { kycState: 'none' }) =>
  renderScreen(IdentityScreen, { me });

async function choosePhoto(label: string) {
  await pressControl(`Add: ${label}`);
  await pressControl('Choose from my photos');
  await screen.findByRole('button', { name: `Retake: ${label}` });
}

async function chooseBirthDate(date: string) {
  await pressControl(/Date of birth/);
  fireEvent.changeText(screen.getByTestId('picker-input'), date);
}

async function fillForm() {
  fireEvent.changeText(screen.getByLabelText('Full legal name'), SUBMISSION.legalName);
  await chooseBirthDate(SUBMISSION.birthDate);
  fireEvent.changeText(screen.getByLabelText('CURP'), CURP);
  await choosePhoto('Official ID');
  await choosePhoto('Selfie');
  await pressControl(/Privacy notice/, 'checkbox');
}

describe('the identity form', () => {
  it('shows the review state after a submission', async () => {
    mockApi.onPost('/kyc').reply(201, { ...SUBMISSION, state: 'pending' });
    await renderIdentity();
    await fillForm();
    await pressControl('Submit for review');
    expect(await screen.findByText('We’re reviewing your details')).toBeOnTheScreen();
  });

  it('uploads the picked JPEG', async () => {
    mockApi.onPost('/kyc').reply(201, { ...SUBMISSION, state: 'pending' });
    const { services } = await renderIdentity();
    await fillForm();
    await pressControl('Submit for review');
    await screen.findByText('We’re reviewing your details');
    expect(services.createUploadPart).toHaveBeenCalledWith('file:///photo.jpeg', 'selfie.jpg');
  });

  it('deletes the photos from the phone after a submission', async () => {
    mockApi.onPost('/kyc').reply(201, { ...SUBMISSION, state: 'pending' });
    const { services } = await renderIdentity();
    await fillForm();
    await pressControl('Submit for review');
    await screen.findByText('We’re reviewing your details');
    expect(services.deletePickedPhotos).toHaveBeenCalledTimes(1);
  });

  it('shows the review state although the photos cannot be deleted', async () => {
    mockApi.onPost('/kyc').reply(201, { ...SUBMISSION, state: 'pending' });
    const { services } = await renderIdentity();
    services.deletePickedPhotos.mockRejectedValue(new Error('The directory cannot be deleted'));
    await fillForm();
    await pressControl('Submit for review');
    expect(await screen.findByText('We’re reviewing your details')).toBeOnTheScreen();
  });

  it('keeps the photos for another attempt after a failure', async () => {
    mockApi.onPost('/kyc').networkError();
    const { services } = await renderIdentity();
    await fillForm();
    await pressControl('Submit for review');
    await screen.findByText('Can’t connect, try again');
    expect(services.deletePickedPhotos).not.toHaveBeenCalled();
  });

  it('counts the characters of a short CURP', async () => {
    await renderIdentity();
    fireEvent.changeText(screen.getByLabelText('CURP'), 'ricv 920314 mqrsnl0');
    await pressControl('Submit for review');
    expect(await screen.findByText('A CURP has 18 characters. This one has 17.')).toBeOnTheScreen();
  });

  it('clears a date mismatch when the birth date is corrected', async () => {
    await renderIdentity();
    await fillForm();
    await chooseBirthDate('1992-03-15');
    await pressControl('Submit for review');
    await screen.findByText(/doesn’t match your date of birth/);
    await chooseBirthDate(SUBMISSION.birthDate);
    await waitFor(() =>
      expect(screen.queryByText(/doesn’t match your date of birth/)).not.toBeOnTheScreen(),
    );
  });

  it('requires consent', async () => {
    await renderIdentity();
    await fillForm();
    await pressControl(/Privacy notice/, 'checkbox');
    await pressControl('Submit for review');
    expect(await screen.findByText('Agree to the notice to continue.')).toBeOnTheScreen();
  });

  it('keeps the values when the server refuses a photo', async () => {
    const fieldErrors = [{ path: 'selfie', code: 'file_too_large', message: '' }];
    mockApi.onPost('/kyc').reply(413, { code: 'file_too_large', fieldErrors });
    await renderIdentity();
    await fillForm();
    await pressControl('Submit for review');
    await screen.findByText('The photo is over 15 MB. Choose another.');
    expect(screen.getByLabelText('CURP')).toHaveDisplayValue(CURP);
  });

  it('submits again after a network failure', async () => {
    mockApi.onPost('/kyc').networkErrorOnce();
    mockApi.onPost('/kyc').reply(201, { ...SUBMISSION, state: 'pending' });
    await renderIdentity();
    await fillForm();
    await pressControl('Submit for review');
    await screen.findByText('Can’t connect, try again');
    await pressControl('Submit for review');
    expect(await screen.findByText('We’re reviewing your details')).toBeOnTheScreen();
  });

  it('leaves an untouched form on Later', async () => {
    await renderIdentity();
    await pressControl('Later');
    expect(getCurrentRoute()?.name).toBe('Tabs');
  });

  it('asks before Later discards typed values', async () => {
    await renderIdentity();
    fireEvent.changeText(screen.getByLabelText('CURP'), CURP);
    await pressControl('Later');
    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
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
    await pressControl('Fix and resubmit');
    expect(await screen.findByLabelText('CURP')).toHaveDisplayValue(CURP);
  });
});
