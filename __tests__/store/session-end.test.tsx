import { act, screen } from '@testing-library/react-native';
import { endSession } from '@/store/session';
import { renderApp } from '../support/render-app';

const DELETION_ERROR = new Error('The directory cannot be deleted');

async function renderSignedInApp() {
  const { services } = await renderApp();
  await screen.findByRole('tab', { name: 'Catalog' });
  return services;
}

describe('the picked photos', () => {
  it('are kept when the session is restored', async () => {
    const services = await renderSignedInApp();
    expect(services.deletePickedPhotos).not.toHaveBeenCalled();
  });

  it('are deleted when the session ends', async () => {
    const services = await renderSignedInApp();
    await act(endSession);
    expect(services.deletePickedPhotos).toHaveBeenCalledTimes(1);
  });
});

describe('a failure to delete the picked photos', () => {
  async function endSessionWithFailure() {
    const services = await renderSignedInApp();
    services.deletePickedPhotos.mockRejectedValue(DELETION_ERROR);
    await act(endSession);
    return services;
  }

  it('does not prevent the sign-out', async () => {
    const { tokenStorage } = await endSessionWithFailure();
    expect(await tokenStorage.read()).toBeNull();
  });

  it('is reported', async () => {
    const { crashReporter } = await endSessionWithFailure();
    expect(crashReporter.recordError).toHaveBeenCalledWith(DELETION_ERROR);
  });
});
