import { maybeCompleteAuthSession, openAuthSessionAsync } from "expo-web-browser";
import once from "lodash/once";

import { isInstalled } from "@/device/browserStorage.web";

const RETURN_PATH = "/signed-in";
const POPUP_NAME = "sign-in";
const WAIT_FOR_OPENER_MS = 3000;
// Past this many entries a browser drops the oldest, and they can no longer be counted.
const LONGEST_HISTORY = 50;

// Notes that outlast the page, in this window only.
const RETURN_LINK = "signInReturnLink";
const APP_ENTRY = "signInAppEntry";

const takeNote = (name) => {
  const note = sessionStorage.getItem(name);
  sessionStorage.removeItem(name);
  return note;
};

const takeReturnLink = () => {
  // A sign-in that was left with Back still has this note.
  takeNote(APP_ENTRY);
  return takeNote(RETURN_LINK);
};

export const returnAddress = () => `${location.origin}${RETURN_PATH}`;

const inPopup = (popup) => ({
  open: async (pageUrl) => {
    if (popup.closed) return null;
    const { url } = await openAuthSessionAsync(pageUrl, returnAddress(), {
      windowName: POPUP_NAME,
    });
    return url ?? null;
  },
  close: () => popup.close(),
});

// `open` resolves only if the browser keeps this page meanwhile. A new page uses useReturnLink.
const IN_THIS_WINDOW = {
  open: (pageUrl) =>
    new Promise((resolve) => {
      window.addEventListener("pageshow", () => resolve(takeReturnLink()), { once: true });
      // A new entry drops those ahead, so that the length tells where the app's entry is.
      history.pushState(null, "");
      sessionStorage.setItem(APP_ENTRY, history.length - 1);
      location.replace(pageUrl);
    }),
  close: () => {},
};

// Call this straight from the tap: a browser blocks a popup that opens after an await.
export const reserveSignInBrowser = () => {
  // An installed app's popup may open in the browser, which can have storage of its own.
  const popup = !isInstalled() && window.open("", POPUP_NAME, "width=500,height=650");
  return popup && popup !== window ? inPopup(popup) : IN_THIS_WINDOW;
};

export const useReturnLink = once(takeReturnLink);

// On the page where a sign-in ends, passes its result to the app and gives true. That page must
// not open the journal.
export const handleSignInReturn = () => {
  if (location.pathname !== RETURN_PATH) return false;
  const isReported = window.opener && maybeCompleteAuthSession().type === "success";
  sessionStorage.setItem(RETURN_LINK, location.href);
  history.replaceState(null, "", "/");

  // Going back to the app's own entry leaves none of the provider's pages behind Home.
  const distance = (takeNote(APP_ENTRY) ?? history.length) - history.length;
  if (distance < 0 && history.length < LONGEST_HISTORY) history.go(distance);
  // A popup that its opener does not close finishes the sign-in by itself.
  else setTimeout(() => location.reload(), isReported ? WAIT_FOR_OPENER_MS : 0);
  return true;
};
