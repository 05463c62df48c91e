import { listBowlsOfVisits, listPins } from "@/database/pins";
import { TOPICS } from "@/database/topics";
import { useJournalQuery } from "@/hooks/queries/useJournalQuery";

export const useOwnPins = (enabled) =>
  useJournalQuery([TOPICS.bowls, "pins"], listPins, { enabled });

export const useOwnBowlsAt = (pins) => {
  const visitIds = pins.filter(({ kind }) => kind !== "friend").flatMap((pin) => pin.visitIds);
  return useJournalQuery([TOPICS.bowls, "atPins", visitIds], (journal) =>
    listBowlsOfVisits(journal, visitIds),
  );
};
