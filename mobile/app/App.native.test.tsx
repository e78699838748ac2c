import { afterEach, expect, jest, test } from '@jest/globals';
import { screen, waitFor, within } from '@testing-library/react-native';
import * as picker from 'expo-image-picker';
import { openSettings } from 'expo-linking';
import { serverUrl } from '@/lib/device/serverUrl';
import { tokenStore } from '@/lib/device/tokenStore';
import { cameraResult } from '@/testing/camera';
import { closeApp, openApp, startIndependent, tap, type } from '@/testing/phone';

afterEach(closeApp);

const expectCard = (name: RegExp, text: string) =>
  waitFor(() => expect(within(screen.getByRole('button', { name })).getByText(text)).toBeTruthy());

async function fromServer(path: string) {
  return fetch(serverUrl + path, { headers: { authorization: `Bearer ${await tokenStore.read()}` } });
}

async function expectPhotoOnServer() {
  await waitFor(
    async () => {
      const { items } = await (await fromServer('/sync')).json();
      expect((await fromServer(items[0].photoUrl)).headers.get('content-type')).toMatch(/^image\//);
    },
    { interval: 200 },
  );
}

test('Checks 1 to 4: a new vendor adds a find with a photo, sells it and sees the profit', async () => {
  await startIndependent();

  await tap('Add item');
  let closeCamera!: (result: picker.ImagePickerResult) => void;
  jest
    .mocked(picker.launchCameraAsync)
    .mockReturnValueOnce(new Promise((resolve) => (closeCamera = resolve)));
  await tap('Take a photo with the camera');
  // Saving now would leave the photo behind.
  await screen.findByRole('button', { name: 'Save', disabled: true });
  closeCamera(await cameraResult());
  await screen.findByLabelText('Cover photo');
  await type('Title', 'Brass table lamp');
  await type('Price', '25.00');
  await type('Cost', '10');
  await tap('Save');
  await expectCard(/^Brass table lamp/, 'Available in booth');
  await tap(/^Brass table lamp/);
  await expectPhotoOnServer();

  await tap('Record sale');
  await type('Fee', '2.50');
  await tap('Save sale');
  await screen.findByRole('button', { name: 'Share card' });
  await tap('Done');

  await tap('Back');
  await expectCard(/^Brass table lamp/, 'Sold');
  await tap('Money', 'tab');
  await expectCard(/^Net/, '$12.50');
  await expectCard(/^Sales$/, '$25.00');
  await expectCard(/^Fees$/, '$2.50');
  await expectCard(/^Cost of goods$/, '$10.00');
});

test('A refused camera points to Settings; killed in the camera, the draft and the photo come back', async () => {
  await startIndependent();
  await tap('Add item');
  await type('Title', 'Lamp');
  jest
    .mocked(picker.requestCameraPermissionsAsync)
    .mockResolvedValueOnce({ granted: false } as picker.CameraPermissionResponse);
  await tap('Take a photo with the camera');
  await tap('Open Settings');
  expect(openSettings).toHaveBeenCalled();

  const camera = jest
    .mocked(picker.launchCameraAsync)
    .mockClear()
    .mockReturnValueOnce(new Promise(() => {}));
  await tap('Take a photo with the camera');
  await waitFor(() => expect(camera).toHaveBeenCalled());
  closeApp();

  jest.mocked(picker.getPendingResultAsync).mockResolvedValueOnce(await cameraResult());
  openApp();
  await tap('Items', 'tab');
  await tap('Add item');
  await screen.findByDisplayValue('Lamp');
  await screen.findByLabelText('Cover photo');
  await type('Price', '12');
  await tap('Save');
  await expectPhotoOnServer();
});
