// Stands in for the native modules that Jest cannot run.
import 'react-native-gesture-handler/jestSetup';

jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));

jest.mock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  ...jest.requireActual('@gorhom/bottom-sheet/mock'),
}));

jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

jest.mock('@react-native-community/datetimepicker', () => 'DateTimePicker');

jest.mock('expo-constants', () => {
  const actual = jest.requireActual('expo-constants');
  const expoConfig = { scheme: 'sumire', extra: { apiUrl: 'http://api.sumire.test' } };
  return {
    ...actual,
    __esModule: true,
    default: { ...actual.default, expoConfig, linkingUri: 'sumire://' },
  };
});

jest.mock('expo-secure-store', () => {
  const entries = new Map();
  return {
    getItemAsync: jest.fn(async (name) => entries.get(name) ?? null),
    setItemAsync: async (name, value) => entries.set(name, value),
    deleteItemAsync: async (name) => entries.delete(name),
  };
});

jest.mock('expo-localization', () => {
  const calendars = [{ timeZone: 'Asia/Tokyo' }];
  return { getCalendars: () => calendars, useCalendars: () => calendars };
});

jest.mock('expo-crypto', () => {
  const crypto = jest.requireActual('node:crypto');
  return {
    CryptoDigestAlgorithm: { SHA256: 'sha256' },
    CryptoEncoding: { BASE64: 'base64' },
    randomUUID: () => crypto.randomUUID(),
    getRandomValues: (bytes) => crypto.randomFillSync(bytes),
    digestStringAsync: async (algorithm, text, { encoding }) =>
      crypto.createHash(algorithm).update(text).digest(encoding),
  };
});

jest.mock('expo-image', () => {
  const { createElement } = jest.requireActual('react');
  const Image = (props) => createElement('ExpoImage', props);
  return { Image: Object.assign(Image, { clearDiskCache: jest.fn() }) };
});
