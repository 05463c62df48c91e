import { addEventListener, clearInitialURL, createURL, getLinkingURL } from "expo-linking";

// Calls `onOpen` for each ramenlog://camera, also one that started the app. Returns how to stop.
export const watchCameraLink = (onOpen) => {
  const follow = ({ url }) => {
    if (!url?.startsWith(createURL("camera"))) return;
    // The latest link is kept all run, and the next sign-in would follow it again.
    clearInitialURL();
    onOpen();
  };
  follow({ url: getLinkingURL() });
  const subscription = addEventListener("url", follow);
  return () => subscription.remove();
};
