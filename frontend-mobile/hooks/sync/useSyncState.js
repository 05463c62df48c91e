import { onlineManager } from "@tanstack/react-query";
import { useSyncExternalStore } from "react";
import { useStore } from "zustand";

import { useAccount } from "@/contexts/AccountContext";
import { countUnsyncedBowls } from "@/database/outbox";
import { TOPICS } from "@/database/topics";
import { useJournalQuery } from "@/hooks/queries/useJournalQuery";

// The sync engine's status, or the part of it that `select` gives.
export const useSyncState = (select) => useStore(useAccount().sync.status, select);

// Undefined until it has been read.
export const useUnsentCount = () =>
  useJournalQuery([TOPICS.bowls, "unsent"], countUnsyncedBowls).data;

const subscribe = (onChange) => onlineManager.subscribe(onChange);

export const useIsOnline = () => useSyncExternalStore(subscribe, () => onlineManager.isOnline());
