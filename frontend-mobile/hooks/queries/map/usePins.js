import { useIsFocused } from "@react-navigation/native";

import { listBowlsOfVisits, listPins } from "@/database/pins";
import { TOPICS } from "@/database/topics";
import { useJournalQuery } from "@/hooks/queries/useJournalQuery";

// A map that is out of sight catches up when it is shown, so it never slows a save or a sync.
export const useOwnPins = () =>
  useJournalQuery([TOPICS.bowls, "pins"], listPins, {
    enabled: useIsFocused(),
    structuralSharing: false,
  });

export const useOwnBowlsAt = (pins) => {
  const visitIds = pins.filter(({ kind }) => kind !== "friend").flatMap((pin) => pin.visitIds);
  return useJournalQuery([TOPICS.bowls, "atPins", visitIds], (journal) =>
    listBowlsOfVisits(journal, visitIds),
  );
};
