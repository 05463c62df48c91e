import { LIMITS } from "@ramen-log/domain/records/fields";
import { keepPreviousData } from "@tanstack/react-query";

import { listBowlsOfVisits, listPins } from "@/database/pins";
import { findEarlierVisits, listOtherVisits, suggestShops } from "@/database/shops";
import { listMostUsedTags } from "@/database/tags";
import { TOPICS } from "@/database/topics";
import { useJournalQuery } from "@/hooks/queries/useJournalQuery";

const AS_TYPED = { placeholderData: keepPreviousData, gcTime: 0 };

export const useShopSuggestionsQuery = (typed, near) => {
  const text = typed.slice(0, LIMITS.shopName);
  return useJournalQuery(
    [TOPICS.bowls, "shops", text, near],
    (journal) => suggestShops(journal, { text, near }),
    AS_TYPED,
  );
};

export const useEarlierVisitsQuery = (bowl) =>
  useJournalQuery(
    [TOPICS.bowls, "earlierVisits", bowl],
    (journal) => findEarlierVisits(journal, bowl),
    AS_TYPED,
  );

export const useOtherVisitsQuery = ({ id, shopName }, limit) =>
  useJournalQuery([TOPICS.bowls, "otherVisits", id, shopName], (journal) =>
    listOtherVisits(journal, { id, shopName }, limit),
  );

export const useMostUsedTagsQuery = () => useJournalQuery([TOPICS.bowls, "tags"], listMostUsedTags);

export const useOwnPins = (enabled) =>
  useJournalQuery([TOPICS.bowls, "pins"], listPins, { enabled });

export const useOwnBowlsAt = (pins) => {
  const visitIds = pins.filter(({ kind }) => kind !== "friend").flatMap((pin) => pin.visitIds);
  return useJournalQuery([TOPICS.bowls, "atPins", visitIds], (journal) =>
    listBowlsOfVisits(journal, visitIds),
  );
};
