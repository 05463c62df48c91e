import { addEventListener, createURL, getInitialURL } from "expo-linking";
import { openAuthSessionAsync } from "expo-web-browser";

// Android can report that the app is back in front before it delivers the link that brought it.
const LATE_LINK_MS = 1000;

export const returnAddress = () => createURL("signed-in");

const isReturn = (url) => Boolean(url?.startsWith(returnAddress()));

// Resolves to the address that the browser came back with, or null when the user left it.
const open = async (pageUrl) => {
  let links;
  let timer;
  const linked = new Promise((resolve) => {
    links = addEventListener("url", ({ url }) => isReturn(url) && resolve(url));
  });
  try {
    const { type, url } = await openAuthSessionAsync(pageUrl, returnAddress());
    if (type !== "dismiss") return url ?? null;
    const gaveUp = new Promise((resolve) => (timer = setTimeout(resolve, LATE_LINK_MS, null)));
    return await Promise.race([linked, gaveUp]);
  } finally {
    links.remove();
    clearTimeout(timer);
  }
};

export const reserveSignInBrowser = () => ({ open, close: () => {} });

// Android may end the app while the browser is in front. The return link then starts it anew.
export const findReturnAtLaunch = async () => {
  const url = await getInitialURL();
  return isReturn(url) ? url : null;
};

export const handBackFromPopup = () => false;
