import { createAsyncStoragePersister } from "@tanstack/query-async-storage-persister";
import {
  persistQueryClientRestore,
  persistQueryClientSave,
} from "@tanstack/react-query-persist-client";

import { savedRepliesIn } from "@/database/serverNotes";
import { FRIENDS_KEY } from "@/friends/friendQueries";

// Raise this when the replies change shape: a cache in another format is dropped and fetched anew.
const CACHE_FORMAT = "1";
const SAVE_INTERVAL_MS = 100;

const isAboutFriends = (query) => query.queryKey[0] === FRIENDS_KEY;

// The default keeps only queries whose last fetch worked, which would lose the cache offline.
const dehydrateOptions = {
  shouldDehydrateQuery: (query) => isAboutFriends(query) && query.state.data !== undefined,
  shouldDehydrateMutation: () => false,
};

const withoutFailure = (query) => ({
  ...query,
  state: { ...query.state, status: "success", error: null, fetchFailureReason: null },
});

const serialize = ({ clientState, ...saved }) =>
  JSON.stringify({
    ...saved,
    clientState: { ...clientState, queries: clientState.queries.map(withoutFailure) },
  });

// Restores what was saved, then saves each change. Resolves to the function that stops saving.
export const persistFriendsQueries = async (queryClient, journal) => {
  const persister = createAsyncStoragePersister({
    storage: savedRepliesIn(journal),
    key: FRIENDS_KEY,
    throttleTime: SAVE_INTERVAL_MS,
    serialize,
  });
  const options = { queryClient, persister, buster: CACHE_FORMAT };
  await persistQueryClientRestore({
    ...options,
    maxAge: Infinity,
    hydrateOptions: { defaultOptions: { queries: { gcTime: Infinity } } },
    // An unreadable cache has been discarded, and must not keep the diary shut.
  }).catch(() => {});

  // A reply that changes nothing leaves `data` the same object, and is not saved again.
  const savedData = new WeakMap();
  return queryClient.getQueryCache().subscribe(({ type, action, query }) => {
    const hasNewData = action?.type === "success" && savedData.get(query) !== query.state.data;
    if (!isAboutFriends(query) || !(type === "removed" || hasNewData)) return;
    savedData.set(query, query.state.data);
    persistQueryClientSave({ ...options, dehydrateOptions });
  });
};
