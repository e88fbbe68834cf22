import { Unreachable } from '@ride/client';
import { Refusal } from '@ride/contract';
import { screen } from '@testing-library/react-native';
import * as ImagePicker from 'expo-image-picker';

import { launchApp, meanwhile, phone, restartApp, tap, type } from '../support/app';
import { button, callsOf, onlineSwitch } from './scenes';

jest.mock('expo-image-picker', () => ({
  CameraType: { front: 'front', back: 'back' },
  requestCameraPermissionsAsync: jest.fn(async () => ({ granted: true })),
  launchCameraAsync: jest.fn(async () => ({ canceled: false, assets: [{ uri: 'file:///camera.jpg' }] })),
  launchImageLibraryAsync: jest.fn(),
  getPendingResultAsync: jest.fn(async () => null),
}));

// Every picture is 3000 by 4000, and its saved copy is named for what was done to it.
jest.mock('expo-image-manipulator', () => ({
  SaveFormat: { JPEG: 'jpeg' },
  ImageManipulator: {
    manipulate(uri) {
      let height = 4000;
      return {
        resize(size) {
          height = size.height;
          return this;
        },
        async renderAsync() {
          if (uri.includes('undecodable')) throw new Error('Could not decode');
          return {
            width: height * 0.75,
            height,
            saveAsync: async ({ format }) => ({ uri: `${uri}.${height}.${format}` }),
          };
        },
      };
    },
  },
}));

const picked = (asset) => ({ canceled: false, assets: [asset] });
const uploadedUris = () => callsOf('uploadPhoto').map(({ input }) => input.file.uri);

async function openForm() {
  const applicant = phone.server.addUser({ activeMode: 'driver' });
  await launchApp(applicant);
  await tap('Apply to drive');
  return applicant;
}

async function fillDetails() {
  const applicant = await openForm();
  await tap('Bike');
  await type('Make and model', '  Honda  PCX ');
  await type('Plate', 'nb-xy 123');
  await tap('Red');
  await tap('Next');
  await type('Licence number', 'B072RRE2I55');
  await tap('Next');
  return applicant;
}

async function fillEverything() {
  const applicant = await fillDetails();
  for (const photo of ['Driving licence', 'Vehicle registration', 'Selfie'])
    await tap(`Take photo: ${photo}`);
  await tap('Next');
  return applicant;
}

test('a new driver applies, sees the approval arrive and goes online', async () => {
  const applicant = await fillEverything();
  expect(ImagePicker.launchCameraAsync).toHaveBeenLastCalledWith(
    expect.objectContaining({ cameraType: 'front' }),
  );
  await tap('Submit application');
  expect(applicant.user.driver).toMatchObject({
    status: 'pending',
    vehicleType: 'bike',
    make: 'Honda PCX',
    plate: 'NB-XY 123',
    licenceNo: 'B072RRE2I55',
  });
  expect(screen.getByRole('heading', { name: 'We are checking your documents' })).toBeVisible();

  await meanwhile(() => phone.server.changeDriver(applicant.id, { status: 'approved' }));
  expect(screen.getByText('You are ready to drive')).toBeVisible();
  await tap('Go to Driver Home');
  await tap('Online');
  expect(onlineSwitch()).toBeChecked();
});

test('each step names what is missing, and Back keeps what was typed', async () => {
  await openForm();
  await type('Plate', '<b>');
  await tap('Next');
  expect(screen.getByText('Choose bike or car.')).toBeVisible();
  expect(screen.getByText('Choose the closest colour.')).toBeVisible();
  expect(screen.getByText('Fill this in.')).toBeVisible();
  expect(screen.getByText(/letters and digits only/)).toBeVisible();

  await tap('Car');
  await type('Make and model', 'VW Golf');
  await type('Plate', 'NB A 1');
  await tap('Black');
  await tap('Next');
  await tap('Back');
  expect(screen.getByLabelText('Make and model')).toHaveDisplayValue('VW Golf');

  await tap('Next');
  await type('Licence number', 'L1');
  await tap('Next');
  await tap('Take photo: Selfie');
  await tap('Next');
  expect(screen.getByText('2 photos are still needed.')).toBeVisible();
});

test('a HEIC photo is sent as a JPEG of a modest size', async () => {
  await fillDetails();
  jest
    .mocked(ImagePicker.launchImageLibraryAsync)
    .mockResolvedValueOnce(picked({ uri: 'file:///a.heic', mimeType: 'image/heic' }));
  await tap('Choose: Selfie');
  expect(uploadedUris()).toEqual(['file:///a.heic.2000.jpeg']);
  expect(screen.getByText('Uploaded')).toBeVisible();
});

test.each([
  ['HEIC bytes named .jpg', '\0\0\0\x18ftypheic', /HEIC format/],
  ['a file that is no picture', 'just some text', /could not read that photo/],
])('where it cannot be decoded, %s is refused with the cause', async (_, bytes, cause) => {
  await fillDetails();
  const file = new (require('node:buffer').Blob)([bytes]);
  jest
    .mocked(ImagePicker.launchImageLibraryAsync)
    .mockResolvedValueOnce(picked({ uri: 'undecodable.jpg', mimeType: 'image/jpeg', file }));
  await tap('Choose: Selfie');
  expect(await screen.findByText(cause)).toBeVisible();
  expect(uploadedUris()).toEqual([]);
});

test('the draft and the photo come back after Android ends the app while the camera is open', async () => {
  await fillDetails();
  await tap('Take photo: Driving licence');
  jest.mocked(ImagePicker.launchCameraAsync).mockReturnValueOnce(new Promise(() => undefined));
  await tap('Take photo: Vehicle registration');

  jest
    .mocked(ImagePicker.getPendingResultAsync)
    .mockResolvedValueOnce(picked({ uri: 'file:///recovered.jpg' }));
  await restartApp();
  expect(screen.getAllByText('Uploaded')).toHaveLength(2);
  expect(callsOf('uploadPhoto').at(-1)!.input).toMatchObject({
    kind: 'registration',
    file: { uri: 'file:///recovered.jpg.2000.jpeg' },
  });

  await tap('Take photo: Selfie');
  await tap('Next');
  expect(screen.getByText('Bike · Red · NB-XY 123')).toBeVisible();
});

test('a failed upload keeps the photo, even over a restart, and can be retried', async () => {
  await fillDetails();
  phone.server.interceptNext('uploadPhoto', () => Promise.reject(new Unreachable()));
  await tap('Take photo: Selfie');
  expect(button('Try again: Selfie')).toBeVisible();

  await restartApp();
  await tap('Continue application');
  await tap('Try again: Selfie');
  expect(screen.getByText('Uploaded')).toBeVisible();
  expect(ImagePicker.launchCameraAsync).toHaveBeenCalledTimes(1);
});

test('a photo that fails is not called uploaded because an earlier one was', async () => {
  await launchApp(phone.server.addDriver());
  await tap('Account');
  await tap(/^Vehicle and documents/);
  await tap('Change vehicle or documents');
  await tap('Edit: Photos');
  jest
    .mocked(ImagePicker.launchImageLibraryAsync)
    .mockResolvedValueOnce(picked({ uri: 'file:///undecodable' }));
  await tap('Choose: Selfie');
  expect(screen.getByText('Your earlier photo is kept.')).toBeOnTheScreen();
  expect(screen.getAllByText('Uploaded')).toHaveLength(2);
});

test('a refused camera says what to do instead', async () => {
  await fillDetails();
  jest.mocked(ImagePicker.requestCameraPermissionsAsync).mockResolvedValueOnce({ granted: false });
  await tap('Take photo: Selfie');
  expect(screen.getByText(/camera is not allowed/)).toBeVisible();
  expect(ImagePicker.launchCameraAsync).not.toHaveBeenCalled();
});

test('a photo that the server no longer has is asked for again, and the rest is kept', async () => {
  const applicant = await fillEverything();
  phone.server.interceptNext('applyToDrive', () =>
    Promise.reject(Refusal.ofField('photos.selfie', 'invalid')),
  );
  await tap('Submit application');
  expect(screen.getByText('1 photo is still needed.')).toBeVisible();
  await tap('Take photo: Selfie');
  await tap('Next');
  await tap('Submit application');
  expect(applicant.user.driver).toMatchObject({ status: 'pending', make: 'Honda PCX' });
});

test('a rejected driver sees why, corrects one thing and resubmits', async () => {
  const driver = phone.server.addDriver({ status: 'rejected', rejectReason: 'The licence is blurred' });
  await launchApp(driver);
  await tap('View application');
  expect(screen.getByText('Reason: The licence is blurred')).toBeVisible();
  await tap('Correct and resubmit');
  await tap('Edit: Photos');
  await tap('Retake: Driving licence');
  await tap('Next');
  await tap('Submit application');
  expect(driver.user.driver).toMatchObject({
    status: 'pending',
    plate: 'NB JW 42',
    photos: { selfie: 'photo-c' },
  });
  expect(driver.user.driver!.photos.licence).not.toBe('photo-a');
});
