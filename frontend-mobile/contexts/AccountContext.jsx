import { focusManager, onlineManager, QueryClientProvider } from "@tanstack/react-query";
import { createContext, use, useEffect } from "react";
import { useStore } from "zustand";

import { callNowAndOnResume } from "@/account/accountQueries";
import { createAccountStore } from "@/account/accountStore";
import { watchForeground } from "@/device/foreground";
import { watchConnection } from "@/device/network";
import { handleSignInReturn } from "@/device/signInBrowser";

const StateContext = createContext(null);

// One for the whole process. Android can replace the screens while a sign-in or a closing journal
// is still at work, and the new ones must wait for it and see its result.
const actions = createAccountStore();

export const AccountProvider = ({ children }) => {
  const state = useStore(actions.store);
  const { opened } = state;

  useEffect(() => {
    if (handleSignInReturn()) return;
    onlineManager.setEventListener(watchConnection);
    focusManager.setEventListener(watchForeground);
    actions.start();
    const stopCleaningUp = callNowAndOnResume(actions.cleanUp);
    return () => {
      stopCleaningUp();
      actions.stop();
    };
  }, []);

  // Everything below is mounted anew for each account, so no screen's state crosses over.
  return (
    <StateContext value={state}>
      {opened ? (
        <QueryClientProvider key={opened.account.key} client={opened.queryClient}>
          {children}
        </QueryClientProvider>
      ) : (
        children
      )}
    </StateContext>
  );
};

// `status` is "opening", "waiting" (another tab has the journal), "signedOut", "failed" or "ready".
export const useAccountState = () => {
  const { status, error } = use(StateContext);
  return { status, error };
};

// For signed-in screens: {key, user, client, journal, photos, sync, serverTime}.
export const useAccount = () => use(StateContext).opened.account;

// {enter(session), signOut(), deleteAccount()}
export const useAccountActions = () => actions;
