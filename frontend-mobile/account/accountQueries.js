import { focusManager, notifyManager, onlineManager, QueryClient } from "@tanstack/react-query";
import throttle from "lodash/throttle";

import { TOPICS } from "@/database/topics";
import { persistFriendsQueries } from "@/friends/savedFriends";

const REFRESH_DURING_SYNC_MS = 500;

// Nothing is queued for later: a change either goes to the journal or fails at once.
const DEFAULT_OPTIONS = { mutations: { networkMode: "always" } };

// With the default timer, a frame could show a saved bowl together with its draft.
notifyManager.setScheduler(queueMicrotask);

export const openAccountQueries = async (journal, sync) => {
  const queryClient = new QueryClient({ defaultOptions: DEFAULT_OPTIONS });
  const stopSaving = await persistFriendsQueries(queryClient, journal);

  const refresh = (topic) => {
    // A first read, or one that no screen shows, is not restarted and would end up counted as fresh.
    const underWay = { queryKey: [topic], fetchStatus: "fetching" };
    for (const { promise, queryKey } of queryClient.getQueryCache().findAll(underWay)) {
      const readAgain = () =>
        queryClient.invalidateQueries({ queryKey, exact: true }, { cancelRefetch: false });
      promise?.then(readAgain, () => {});
    }
    queryClient.invalidateQueries({ queryKey: [topic] });
  };
  const refreshBowls = throttle(() => refresh(TOPICS.bowls), REFRESH_DURING_SYNC_MS);

  // A long sync commits many times a second. The user's own change still shows at once.
  const stopListening = journal.subscribe((topic) => {
    if (topic === TOPICS.bowls) refreshBowls();
    else refresh(topic);
    if (topic === TOPICS.localEdit || !sync.status.getState().isBusy) refreshBowls.flush();
  });
  const stopFollowingSync = sync.status.subscribe(({ isBusy }) => isBusy || refreshBowls.flush());

  return {
    queryClient,
    close: () => {
      stopSaving();
      stopListening();
      stopFollowingSync();
      refreshBowls.cancel();
      queryClient.clear();
    },
  };
};

// Calls `listener` now, on each reconnect and on each coming to the front. Returns how to stop.
export const callNowAndOnResume = (listener) => {
  const stops = [onlineManager, focusManager].map((manager) =>
    manager.subscribe((isBack) => isBack && listener()),
  );
  listener();
  return () => stops.forEach((stop) => stop());
};
