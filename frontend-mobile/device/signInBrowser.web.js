import { maybeCompleteAuthSession, openAuthSessionAsync } from "expo-web-browser";

import { AppError } from "@/utils/errors";

const RETURN_PATH = "/signed-in";
const POPUP_NAME = "sign-in";

export const returnAddress = () => `${window.location.origin}${RETURN_PATH}`;

// Call this straight from the tap: a browser blocks a popup that opens after an await.
export const reserveSignInBrowser = () => {
  const popup = window.open("", POPUP_NAME, "width=500,height=650");
  if (!popup) throw new AppError("popup_blocked");
  return {
    open: async (pageUrl) => {
      if (popup.closed) return null;
      const { url } = await openAuthSessionAsync(pageUrl, returnAddress(), {
        windowName: POPUP_NAME,
      });
      return url ?? null;
    },
    close: () => popup.close(),
  };
};

export const useReturnLink = () => null;

// Says whether this window is only the popup's last page, which must not open the journal.
export const handBackFromPopup = () => {
  if (window.location.pathname !== RETURN_PATH) return false;
  if (!window.opener || maybeCompleteAuthSession().type !== "success") window.location.replace("/");
  return true;
};
