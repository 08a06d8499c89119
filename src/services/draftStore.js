import AsyncStorage from '@react-native-async-storage/async-storage';

const PREFIX = 'sumire.draft.';

/** Unsent writing, kept on this device by name until it is sent or the member signs out. */
export const draftStore = {
  read: async (name) => JSON.parse(await AsyncStorage.getItem(PREFIX + name)),
  write: (name, draft) => AsyncStorage.setItem(PREFIX + name, JSON.stringify(draft)),
  remove: (name) => AsyncStorage.removeItem(PREFIX + name),

  async clear() {
    const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(PREFIX));
    await Promise.all(keys.map((key) => AsyncStorage.removeItem(key)));
  },
};
