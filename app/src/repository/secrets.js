import * as SecureStore from 'expo-secure-store';

// Background catch-up runs while the phone is locked, and a backup must not carry a session to another phone.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

/** A secret that can no longer be decrypted, as after restoring an Android backup, counts as absent. */
export const readSecret = (name) => SecureStore.getItemAsync(name, OPTIONS).catch(() => null);
export const writeSecret = (name, value) => SecureStore.setItemAsync(name, value, OPTIONS);
export const removeSecret = (name) => SecureStore.deleteItemAsync(name, OPTIONS);
