import * as SecureStore from 'expo-secure-store';

// With the default accessibility, a read throws while the phone is locked.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

async function getItem(key) {
  try {
    return await SecureStore.getItemAsync(key, OPTIONS);
  } catch (error) {
    // A damaged Android keystore entry fails on every read. If that blocked the startup, the only remedy
    // would be a reinstallation, which deletes the queue.
    if (error.code === 'ERR_DECRYPT') {
      return null;
    }
    throw error;
  }
}

export const secureStorage = {
  getItem,
  setItem: (key, value) => SecureStore.setItemAsync(key, value, OPTIONS),
  deleteItem: (key) => SecureStore.deleteItemAsync(key, OPTIONS),
};
