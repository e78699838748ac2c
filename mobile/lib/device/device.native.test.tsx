import { photoIdOf } from '@booth/core/photos';
import { expect, jest, test } from '@jest/globals';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import * as picker from 'expo-image-picker';
import { getItemAsync } from 'expo-secure-store';
import sharp from 'sharp';
import { cameraResult } from '@/testing/camera';
import { Directory, moveDocumentsFolder, Paths } from '@/testing/fileSystem';
import { tray } from '@/testing/notifications';
import { photoFiles } from './photoFiles';
import { PhotoImage } from './PhotoImage';
import { pickPhoto } from './pickPhoto';
import { pushChannel } from './pushChannel';
import { storage } from './storage';
import { tokenStore } from './tokenStore';
import { forgetTraces } from './traces';

async function pick(result: picker.ImagePickerResult): Promise<string> {
  jest.mocked(picker.launchImageLibraryAsync).mockResolvedValueOnce(result);
  const picked = await pickPhoto('library');
  if (picked.outcome !== 'picked') throw new Error(`The photo was ${picked.outcome}.`);
  return picked.photoUrl;
}

async function waitingPicture(url: string) {
  const part = await photoFiles.uploadPart(photoIdOf(url));
  return sharp(Buffer.from(await part!.arrayBuffer())).metadata();
}

function shownSource(url: string) {
  render(<PhotoImage url={url} size="thumb" fit="cover" token="secret" />);
  return screen.root.props.source;
}

test('Photo shape: 1600 px on the longest edge once upright, and never enlarged', async () => {
  const sideways = await waitingPicture(await pick(await cameraResult(4032, 3024, 6)));
  expect(sideways).toMatchObject({ format: 'jpeg', width: 1200, height: 1600 });
  expect(sideways.exif).toBeUndefined();
  expect(await waitingPicture(await pick(await cameraResult(800, 600)))).toMatchObject({
    width: 800,
    height: 600,
  });
});

test('Moved folder: a waiting photo still shows and uploads, then shows from the cache, then the server', async () => {
  const url = await pick(await cameraResult());
  moveDocumentsFolder();
  expect(await photoFiles.waitingIds()).toContain(photoIdOf(url));
  expect(await waitingPicture(url)).toMatchObject({ width: 800 });
  expect(shownSource(url).uri).toContain(Paths.document.uri);

  await photoFiles.release(photoIdOf(url));
  expect(await photoFiles.waitingIds()).not.toContain(photoIdOf(url));
  expect(shownSource(url).uri).toContain(Paths.cache.uri);

  await photoFiles.clear();
  expect(shownSource(url)).toMatchObject({
    uri: expect.stringContaining(`${url}?size=thumb`),
    headers: { Authorization: 'Bearer secret' },
  });
});

test('A photo that the server does not have yet is asked for again', () => {
  jest.useFakeTimers();
  shownSource('/photos/late');
  const failed = screen.root;
  fireEvent(failed, 'error');
  act(() => jest.advanceTimersByTime(3_000));
  expect(screen.root === failed).toBe(true);
  act(() => jest.advanceTimersByTime(1_000));
  expect(screen.root === failed).toBe(false);
  expect(screen.root.props.source.uri).toContain('/photos/late');
  jest.useRealTimers();
});

test('A cancelled or unreadable photo is an outcome, not a crash', async () => {
  jest
    .mocked(picker.launchImageLibraryAsync)
    .mockResolvedValueOnce({ canceled: true, assets: null })
    .mockResolvedValueOnce({
      canceled: false,
      assets: [{ uri: `${Paths.cache.uri}/gone.heic`, width: 0, height: 0 }],
    });
  expect(await pickPhoto('library')).toEqual({ outcome: 'cancelled' });
  expect(await pickPhoto('library')).toMatchObject({ outcome: 'failed' });
});

test('One unreadable value leaves the others readable', async () => {
  await storage.write([
    ['rows/a', '1'],
    ['rows/b', '2'],
    ['other', '3'],
  ]);
  jest.mocked(AsyncStorage.getItem).mockRejectedValueOnce(new Error('Row too big to fit into CursorWindow'));
  expect(await storage.read(await storage.keys('rows/'))).toEqual([null, '2']);
});

test('A token that cannot be decrypted, or that outlived a reinstall, reads as signed out', async () => {
  await tokenStore.write('secret');
  expect(await tokenStore.read()).toBe('secret');
  jest.mocked(getItemAsync).mockRejectedValueOnce(new Error('Could not decrypt'));
  expect(await tokenStore.read()).toBeNull();
  await AsyncStorage.clear();
  expect(await tokenStore.read()).toBeNull();
});

const event = { notificationId: 'notification', type: 'sale', refId: 'sale' } as const;
const words = { title: 'Sold', message: 'Brass table lamp' };

test('The tap that started the app is delivered once', async () => {
  await pushChannel.raise(event, words);
  tray.tap(tray.shown.pop()!);
  const opened = jest.fn();
  pushChannel.onOpen(opened)();
  pushChannel.onOpen(opened)();
  expect(opened.mock.calls).toEqual([[event]]);
});

test('Signing out leaves no export, picked file or notification behind', async () => {
  const folders = ['outgoing', 'ImagePicker', 'DocumentPicker'].map(
    (name) => new Directory(Paths.cache, name),
  );
  for (const folder of folders) folder.create();
  await pushChannel.raise(event, words);
  await forgetTraces();
  expect([folders.filter((folder) => folder.exists), tray.shown]).toEqual([[], []]);
});

test('With notifications denied there is no token, and nothing is raised', async () => {
  tray.allowed = false;
  expect(await pushChannel.register()).toBeNull();
  expect(await pushChannel.raise(event, words)).toBe(false);
  expect(tray.shown).toEqual([]);
});
