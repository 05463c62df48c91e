import { StyleSheet } from "react-native";

import { AppText } from "@/components/themed/AppText";
import { t } from "@/constants/i18n";
import { SPACE } from "@/constants/sizes";
import { useFeedCount } from "@/hooks/search/useBowlFeed";

// Says where a search differs from what was typed: a corrected word, or a table that is missing.
export const SearchNotes = ({ criteria: { words, lacksTables } }) => {
  const notes = words
    .filter(({ slip }) => slip)
    .map(({ slip, typed }) => t("search.corrected", { slip, word: typed }));
  if (lacksTables) notes.push(t("search.lacksTables"));
  if (notes.length === 0) return null;
  return (
    <AppText testID="search-note" role="status" variant="small" style={styles.notes}>
      {notes.join("\n")}
    </AppText>
  );
};

// The count follows the first page. Reading it here spares the list a second drawing.
export const ResultCount = ({ feed }) => {
  const count = useFeedCount(feed);
  return (
    <AppText testID="result-count" role="status" variant="label" tone="muted">
      {count === undefined
        ? t("search.atLeast", { count: feed.bowls.length })
        : t("bowlCount", { count })}
    </AppText>
  );
};

const styles = StyleSheet.create({
  notes: { paddingBottom: SPACE.sm },
});
