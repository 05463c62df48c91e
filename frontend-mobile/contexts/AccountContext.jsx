import { focusManager, onlineManager, QueryClientProvider } from "@tanstack/react-query";
import { createContext, use, useEffect, useState } from "react";
import { AppState } from "react-native";
import { useStore } from "zustand";

import { createAccountStore } from "@/contexts/accountStore";
import { watchConnection } from "@/device/network";
import { handBackFromPopup } from "@/device/signInBrowser";

const StateContext = createContext(null);
const ActionsContext = createContext(null);

const watchForeground = (onChange) => {
  const subscription = AppState.addEventListener("change", (state) => onChange(state === "active"));
  return () => subscription.remove();
};

export const AccountProvider = ({ children }) => {
  const [actions] = useState(createAccountStore);
  const state = useStore(actions.store);
  const { opened } = state;

  useEffect(() => {
    if (handBackFromPopup()) return;
    onlineManager.setEventListener(watchConnection);
    focusManager.setEventListener(watchForeground);
    actions.start();
    return () => void actions.stop();
  }, [actions]);

  // Everything below is mounted anew for each account, so no screen's state crosses over.
  return (
    <ActionsContext value={actions}>
      <StateContext value={state}>
        {opened ? (
          <QueryClientProvider key={opened.account.key} client={opened.queryClient}>
            {children}
          </QueryClientProvider>
        ) : (
          children
        )}
      </StateContext>
    </ActionsContext>
  );
};

// `status` is "opening", "waiting" (another tab has the journal), "signedOut", "failed" or "ready".
export const useAccountState = () => {
  const { status, error } = use(StateContext);
  return { status, error };
};

// For signed-in screens: {key, user, client, journal, photos, sync}.
export const useAccount = () => use(StateContext).opened.account;

// {enter(session), signOut(), deleteAccount()}
export const useAccountActions = () => use(ActionsContext);
