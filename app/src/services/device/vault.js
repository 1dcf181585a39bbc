import * as SecureStore from 'expo-secure-store';

// The background task sends work while the phone is locked, and a backup must not carry the token to another phone.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };
const KEY = 'connection';

/** Holds one secret text. Reading throws until the phone has been unlocked once since it started. */
export const vault = {
  read: () => SecureStore.getItemAsync(KEY, OPTIONS),
  write: (secret) => SecureStore.setItemAsync(KEY, secret, OPTIONS),
  // Only this process writes to it.
  watch: () => () => {},
};
