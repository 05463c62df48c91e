import { keepPreviousData, useInfiniteQuery } from "@tanstack/react-query";

import { useAccount } from "@/contexts/AccountContext";
import { listBowlsAtPins, listPins } from "@/database/pins";
import { findNearestShop, findShop, suggestShops } from "@/database/shops";
import { TOPICS } from "@/database/topics";
import { JOURNAL_READ, useJournalQuery } from "@/hooks/queries/useJournalQuery";
import { useOwnPosition } from "@/hooks/queries/useOwnPosition";
import { shopFeedQuery } from "@/search/shopFeed";

const AS_TYPED = { placeholderData: keepPreviousData, gcTime: 0 };

const useBowlsRead = (name, read, input, options) =>
  useJournalQuery([TOPICS.bowls, name, input], (journal) => read(journal, input), options);

export const useShopSuggestionsQuery = (text, near) =>
  useBowlsRead("shops", suggestShops, { text, near }, AS_TYPED);

export const useShopQuery = (bowlId) => useBowlsRead("shop", findShop, bowlId, { gcTime: 0 });

// The user's own shop at which they stand, or null. Never prompts.
export const useShopHere = (enabled) => {
  const position = useOwnPosition(enabled);
  const isWanted = enabled && position !== null;
  const { data } = useBowlsRead("shopHere", findNearestShop, position, { enabled: isWanted });
  return (isWanted && data) || null;
};

export const useShopListQuery = (search, order) =>
  useInfiniteQuery({
    ...JOURNAL_READ,
    ...shopFeedQuery(useAccount().journal, search, order),
    placeholderData: keepPreviousData,
  });

export const useOwnPins = (enabled) =>
  useJournalQuery([TOPICS.bowls, "pins"], listPins, { enabled });

export const useOwnBowlsAt = (pins) =>
  useBowlsRead(
    "atPins",
    listBowlsAtPins,
    pins.filter(({ kind }) => kind !== "friend").map(({ id }) => id),
  );
