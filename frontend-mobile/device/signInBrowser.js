import { createURL, useLinkingURL } from "expo-linking";
import { openAuthSessionAsync } from "expo-web-browser";

export const returnAddress = () => createURL("signed-in");

// Resolves to the address that the browser came back with, or null when the user left it.
const open = async (pageUrl) => (await openAuthSessionAsync(pageUrl, returnAddress())).url ?? null;

export const reserveSignInBrowser = () => ({ open, close: () => {} });

// Android can deliver the link after it has reported the browser closed, or to an app that it had
// ended. Such an app is restored with its first intent, so getInitialURL would miss the link.
export const useReturnLink = () => {
  const url = useLinkingURL();
  return url?.startsWith(returnAddress()) ? url : null;
};

export const handleSignInReturn = () => false;
