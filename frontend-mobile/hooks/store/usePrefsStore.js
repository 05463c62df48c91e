import AsyncStorage from "@react-native-async-storage/async-storage";
import { create } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";

import { DEFAULT_ACCENT } from "@/constants/colors";
import { NewerDataError } from "@/utils/errors";

const FORMAT_VERSION = 1;

const DEFAULTS = {
  theme: "system",
  accent: DEFAULT_ACCENT,
  lastSeenVersion: null,
  mapFriendLayer: false,
};

// Kept apart from the preferences, because every change to those is written to storage.
export const usePrefsLoad = create(() => ({ isLoaded: false, error: null }));

export const usePrefsStore = create(
  persist(() => DEFAULTS, {
    name: "prefs",
    version: FORMAT_VERSION,
    storage: createJSONStorage(() => AsyncStorage),
    migrate: (prefs, version) => {
      if (version > FORMAT_VERSION) throw new NewerDataError();
      return prefs;
    },
    // Unreadable preferences fall back to the defaults; newer ones must not be overwritten.
    onRehydrateStorage: () => (_prefs, error) =>
      usePrefsLoad.setState({
        isLoaded: true,
        error: error instanceof NewerDataError ? error : null,
      }),
  }),
);

export const setPrefs = (changes) => usePrefsStore.setState(changes);
