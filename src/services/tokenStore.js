import * as SecureStore from 'expo-secure-store';

/** Secrets by name, in the Keychain or Keystore. */
export const tokenStore = {
  // After a reinstall an entry can outlive the key that decrypts it: that is no entry.
  read: (name) => SecureStore.getItemAsync(name).catch(() => null),
  write: (name, value) => SecureStore.setItemAsync(name, value),
  remove: (name) => SecureStore.deleteItemAsync(name),
};
