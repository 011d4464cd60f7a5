import { fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';
import { ImageManipulator } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import { Linking } from 'react-native';
import { IdentityScreen } from '@/app/onboarding/identity-screen';
import { pressControl } from '../support/press-control';
import { renderScreen } from '../support/render';

jest.mock('expo-image-picker', () => ({
  CameraType: { front: 'front', back: 'back' },
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  getPendingResultAsync: jest.fn(),
}));
jest.mock('expo-image-manipulator', () => ({
  SaveFormat: { JPEG: 'jpeg' },
  ImageManipulator: { manipulate: jest.fn() },
}));

const CURP = 'RICV920314MQRSNL04';
const PICKER_RESULT: ImagePicker.ImagePickerResult = {
  canceled: false,
  assets: [{ uri: 'file:///photo.heic', width: 3024, height: 4032 }],
};
const image = {
  saveAsync: jest.fn(async () => ({ uri: 'file:///photo.jpg' })),
  release: jest.fn(),
};
const context = { resize: jest.fn(), renderAsync: jest.fn(async () => image), release: jest.fn() };

beforeEach(() => {
  jest.mocked(ImagePicker.launchImageLibraryAsync).mockResolvedValue(PICKER_RESULT);
  jest.mocked(ImagePicker.launchCameraAsync).mockResolvedValue(PICKER_RESULT);
  jest.mocked(ImagePicker.getPendingResultAsync).mockResolvedValue(PICKER_RESULT);
  jest.mocked(ImageManipulator.manipulate).mockReturnValue(context as never);
  jest.mocked(Linking.openSettings).mockResolvedValue();
});

const renderForm = () => renderScreen(IdentityScreen, { me: { kycState: 'none' } });
const findSelfie = () => screen.findByRole('button', { name: 'Retake: Selfie' });

async function addSelfie(source: 'Take a photo' | 'Choose from my photos') {
  await pressControl('Add: Selfie');
  // pressControl would wait for the picker, which some tests never close.
  await userEvent.press(await screen.findByRole('button', { name: source }));
}

describe('a photo from the library', () => {
  async function chooseSelfie() {
    await renderForm();
    await addSelfie('Choose from my photos');
    await findSelfie();
  }

  it('is limited to 2,000 pixels on its longer side', async () => {
    await chooseSelfie();
    expect(context.resize).toHaveBeenCalledWith({ height: 2000 });
  });

  it('is converted to JPEG', async () => {
    await chooseSelfie();
    expect(image.saveAsync).toHaveBeenCalledWith(expect.objectContaining({ format: 'jpeg' }));
  });

  it('leaves no native bitmap allocated', async () => {
    await chooseSelfie();
    expect(context.release).toHaveBeenCalled();
    expect(image.release).toHaveBeenCalled();
  });

  it('shows an error when the file is not an image', async () => {
    context.renderAsync.mockRejectedValueOnce(new Error('Could not decode the image'));
    await renderForm();
    await addSelfie('Choose from my photos');
    expect(await screen.findByText(/isn’t a photo that we can read/)).toBeOnTheScreen();
  });
});

describe('the camera', () => {
  it('faces the partner for the selfie', async () => {
    await renderForm();
    await addSelfie('Take a photo');
    await findSelfie();
    expect(ImagePicker.launchCameraAsync).toHaveBeenCalledWith({ cameraType: 'front' });
  });

  it('shows an error when it cannot open', async () => {
    jest.mocked(ImagePicker.launchCameraAsync).mockRejectedValue(new Error('No camera activity'));
    await renderForm();
    await addSelfie('Take a photo');
    expect(await screen.findByText(/couldn’t open the camera/)).toBeOnTheScreen();
  });
});

describe('a denied permission', () => {
  async function denyCamera() {
    const { services } = await renderForm();
    services.requestCameraPermission.mockResolvedValue(false);
    await addSelfie('Take a photo');
    await screen.findByText('Allow the camera');
  }

  it('leads to Settings', async () => {
    await denyCamera();
    await pressControl('Open Settings');
    expect(Linking.openSettings).toHaveBeenCalled();
  });

  it('offers the library instead', async () => {
    await denyCamera();
    await pressControl('Choose from my photos');
    expect(await findSelfie()).toBeOnTheScreen();
  });

  it('is also explained when Android 9 refuses the storage permission', async () => {
    jest
      .mocked(ImagePicker.launchCameraAsync)
      .mockRejectedValue({ code: 'ERR_USER_REJECTED_PERMISSIONS' });
    await renderForm();
    await addSelfie('Take a photo');
    expect(await screen.findByText('Allow the camera')).toBeOnTheScreen();
  });
});

describe('a form that is mounted again', () => {
  async function remountAfterLaunchingCamera() {
    await renderForm();
    fireEvent.changeText(screen.getByLabelText('CURP'), CURP);
    await addSelfie('Take a photo');
    await waitFor(() => expect(ImagePicker.launchCameraAsync).toHaveBeenCalled());
    await screen.unmountAsync();
    await renderForm();
  }

  describe('after Android destroyed the activity behind the camera', () => {
    beforeEach(() => {
      jest.mocked(ImagePicker.launchCameraAsync).mockReturnValue(new Promise(() => undefined));
    });

    it('has the typed values', async () => {
      await remountAfterLaunchingCamera();
      expect(await screen.findByDisplayValue(CURP)).toBeOnTheScreen();
    });

    it('has the photo', async () => {
      await remountAfterLaunchingCamera();
      expect(await findSelfie()).toBeOnTheScreen();
    });
  });

  it('is empty when the camera had returned', async () => {
    await remountAfterLaunchingCamera();
    expect(screen.getByLabelText('CURP')).toHaveDisplayValue('');
  });
});
