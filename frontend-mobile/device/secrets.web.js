import { createStore, del, get, set } from "idb-keyval";

// A browser has no keychain. This store is at least private to the origin.
const store = createStore("secrets", "secrets");

export const readSecret = async (name) => (await get(name, store)) ?? null;
export const saveSecret = (name, text) => set(name, text, store);
export const forgetSecret = (name) => del(name, store);
