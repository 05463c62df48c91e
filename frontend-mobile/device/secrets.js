import {
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  deleteItemAsync,
  getItemAsync,
  setItemAsync,
} from "expo-secure-store";

// A sync that ends just after the phone locks can still store a renewed token.
const OPTIONS = { keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const readSecret = (name) => getItemAsync(name, OPTIONS);
export const saveSecret = (name, text) => setItemAsync(name, text, OPTIONS);
export const forgetSecret = (name) => deleteItemAsync(name, OPTIONS);
