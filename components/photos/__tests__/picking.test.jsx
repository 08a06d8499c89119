import '@/test/screens/nativeFormData';

import { screen } from '@testing-library/react-native';
import { ImageManipulator } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';

import { refuse } from '@/test/screens/fakeServer';
import { press } from '@/test/screens/gestures';
import { buildOwn, profileRoutes } from '@/test/screens/profileFixtures';
import { renderApp } from '@/test/screens/renderApp';

jest.mock('expo-image-picker');
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

const UPLOAD = 'POST /profile/photos';
const resize = jest.fn();
const release = () => {};

const picked = (names, size = { width: 3000, height: 4000 }) => ({
  assets: names.map((name) => ({ uri: `file:///${name}.heic`, ...size })),
});
const partsSent = (server) => server.callsTo(UPLOAD).flatMap(({ body }) => body.getParts());
const urisSent = (server) => partsSent(server).map(({ uri }) => uri);

beforeEach(() => {
  ImagePicker.getCameraPermissionsAsync.mockResolvedValue({ granted: false, canAskAgain: true });
  ImagePicker.launchCameraAsync.mockResolvedValue(picked(['shot']));
  ImagePicker.launchImageLibraryAsync.mockResolvedValue(picked(['saved']));
  ImageManipulator.manipulate.mockImplementation((uri) => {
    const saveAsync = async ({ format }) => ({ uri: uri.replace('heic', format) });
    return { resize, release, renderAsync: async () => ({ release, saveAsync }) };
  });
});

async function openPicker(upload = buildOwn()) {
  const routes = { ...profileRoutes(buildOwn()), [UPLOAD]: upload };
  const { server } = await renderApp({ url: '/account/profile/photos', routes });
  await press('Add photo 2');
  return server;
}

test('the camera is explained before it is asked for, and its shot is sent as a small JPEG', async () => {
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
  const server = await openPicker();
  await press('Take a photo');
  expect(screen.getByText('Your phone will ask about the camera')).toBeOnTheScreen();
  expect(ImagePicker.requestCameraPermissionsAsync).not.toHaveBeenCalled();

  await press('Continue');
  expect(resize).toHaveBeenCalledWith({ height: 1600 });
  expect(partsSent(server)).toMatchObject([
    { fieldName: 'photo', uri: 'file:///shot.jpeg', headers: { 'content-type': 'image/jpeg' } },
  ]);
});

test('a denied camera falls back to the library, then and later', async () => {
  const denied = { granted: false, canAskAgain: false };
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValue(denied);
  ImagePicker.launchImageLibraryAsync.mockResolvedValueOnce({ canceled: true, assets: null });
  const server = await openPicker();
  await press('Take a photo');
  await press('Continue');
  expect(ImagePicker.launchImageLibraryAsync).toHaveBeenCalledTimes(1);
  expect(screen.getByText('The camera is off for Sumire')).toBeOnTheScreen();

  ImagePicker.getCameraPermissionsAsync.mockResolvedValue(denied);
  await press('Take a photo');
  expect(urisSent(server)).toEqual(['file:///saved.jpeg']);
  expect(ImagePicker.launchCameraAsync).not.toHaveBeenCalled();
});

test('a picture with too many pixels is refused before it is decoded', async () => {
  ImagePicker.launchImageLibraryAsync.mockResolvedValue(
    picked(['vast'], { width: 20_000, height: 20_000 }),
  );
  await openPicker();
  await press('Choose from library');
  expect(screen.getByText(/up to 110 megapixels/)).toBeOnTheScreen();
  expect(ImageManipulator.manipulate).not.toHaveBeenCalled();
});

test('a failed upload is tried again without picking again, and only as many as fit', async () => {
  ImagePicker.launchImageLibraryAsync.mockResolvedValue(picked(['a', 'b', 'c', 'd']));
  const server = await openPicker(refuse(500, 'internal', 'Broken.'));
  await press('Choose from library');
  expect(await screen.findByText('Broken.')).toBeOnTheScreen();

  server.routes[UPLOAD] = buildOwn();
  await press('Try again');
  expect(urisSent(server)).toEqual(['a', 'a', 'b', 'c'].map((name) => `file:///${name}.jpeg`));
});
