import { Linking } from "react-native";

const listeners = new Set();
let latestUrl = null;

// The system hands the app a link, whether or not its JavaScript is running yet.
export const deliverLink = (url) => {
  latestUrl = url;
  listeners.forEach((listener) => listener({ url }));
};

const addListener = (_type, listener) => {
  listeners.add(listener);
  return { remove: () => listeners.delete(listener) };
};

// expo-linking's addEventListener is React Native's.
Linking.addEventListener = addListener;

// The native half of expo-linking.
export default {
  getLinkingURL: () => latestUrl,
  clearInitialURL: () => (latestUrl = null),
  addListener,
};
