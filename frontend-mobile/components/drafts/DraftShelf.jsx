import { useIsFocused, useNavigation } from "@react-navigation/native";
import { useDeferredValue } from "react";
import { FlatList, StyleSheet, View } from "react-native";

import { DraftCard } from "@/components/drafts/DraftCard";
import { AppText } from "@/components/themed/AppText";
import { t } from "@/constants/i18n";
import { SPACE } from "@/constants/sizes";
import { useDraftsQuery } from "@/hooks/queries/useBowlQueries";

// Several drafts scroll sideways, so that a hundred of them never bury the diary.
export const DraftShelf = () => {
  const navigation = useNavigation();
  const { data: latest } = useDraftsQuery();
  // Behind the camera or the editor, the shelf waits until they have nothing to draw.
  const lagging = useDeferredValue(latest);
  const drafts = (useIsFocused() ? latest : lagging) ?? [];
  const open = (draftId) => navigation.navigate("Editor", { draftId });

  if (drafts.length === 0) return null;
  if (drafts.length === 1)
    return <DraftCard draft={drafts[0]} onPress={open} style={styles.shelf} />;
  return (
    <View style={styles.shelf}>
      <AppText testID="draft-count" variant="label" tone="muted" style={styles.count}>
        {t("editor.draftCount", { count: drafts.length })}
      </AppText>
      <FlatList
        horizontal
        data={drafts}
        windowSize={7}
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.cards}
        renderItem={({ item }) => <DraftCard draft={item} onPress={open} style={styles.card} />}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  shelf: { marginBottom: SPACE.md },
  count: { paddingBottom: SPACE.xs },
  cards: { gap: SPACE.sm },
  card: { width: 284 },
});
