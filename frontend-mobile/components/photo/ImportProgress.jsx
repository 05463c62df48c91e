import { useNavigation } from "@react-navigation/native";
import groupBy from "lodash/groupBy";
import { StyleSheet, View } from "react-native";
import { useStore } from "zustand";

import { ActionButton } from "@/components/button/ActionButton";
import { ProgressBar } from "@/components/common/ProgressBar";
import { AppText } from "@/components/themed/AppText";
import { t } from "@/constants/i18n";
import { RADIUS, SPACE } from "@/constants/sizes";
import { useAccount } from "@/contexts/AccountContext";
import { useColors } from "@/contexts/ColorsContext";
import { errorText } from "@/utils/errorText";

const NAMES_SHOWN = 3;

const refusalLines = (refused) =>
  Object.entries(groupBy(refused, ({ error }) => errorText(error, "photo"))).map(
    ([cause, files]) => {
      const shown = files.slice(0, NAMES_SHOWN).map(({ name }) => name);
      const more = files.length > NAMES_SHOWN ? ` (+${files.length - NAMES_SHOWN})` : "";
      return `${shown.join(", ")}${more}: ${cause}`;
    },
  );

// A stage that is under way gives a `bar`. The others give a `heading`, and any `lines` of detail.
const STAGES = {
  reading: ({ read, total }) => ({ bar: { text: t("photo.batch.reading"), done: read, total } }),
  review: ({ review }) => ({ heading: t("photo.batch.matched", { count: review.pairs.length }) }),
  adding: ({ done, total }) => ({
    bar: { text: t("photo.batch.running", { done, total }), done, total },
  }),
  ended: ({ total, done, joined, added, repeats, refused }) => {
    const [heading, ...lines] = [
      joined > 0 && t("photo.batch.joined", { count: joined }),
      (added > 0 || joined === 0) && t("photo.batch.added", { count: added }),
      repeats > 0 && t("photo.batch.repeats", { count: repeats }),
      ...refusalLines(refused),
      done < total && t("photo.batch.left", { count: total - done }),
    ].filter(Boolean);
    return { heading, lines };
  },
  interrupted: ({ total }) => ({
    heading: t("photo.batch.interrupted", { count: total }),
    lines: [t("photo.batch.pickAgain")],
  }),
};

// A batch of library photos: how far it is, and afterwards what was left out and why.
export const ImportProgress = () => {
  const colors = useColors();
  const navigation = useNavigation();
  const { photos } = useAccount();
  const { batch } = useStore(photos.progress);
  if (!batch) return null;

  const { stage, isRunning } = batch;
  const { bar, heading, lines = [] } = STAGES[stage](batch);
  const backgroundColor = bar ? "transparent" : colors.accentWash;

  return (
    <View testID="import-progress" style={[styles.card, { backgroundColor }]}>
      <View style={styles.headline}>
        {bar ? (
          <ProgressBar {...bar} style={styles.heading} />
        ) : (
          <AppText role="alert" variant="strong" style={styles.heading}>
            {heading}
          </AppText>
        )}
        <ActionButton
          testID={isRunning ? "import-cancel" : "import-dismiss"}
          kind="plain"
          label={t(isRunning ? "cancel" : "close")}
          onPress={isRunning ? photos.cancelBatch : photos.dismissBatch}
        />
      </View>
      {stage === "review" && (
        <ActionButton
          testID="review-pairs"
          label={t("photo.batch.review")}
          onPress={() => navigation.navigate("PhotoPairs")}
          style={styles.detail}
        />
      )}
      {lines.map((line) => (
        <AppText key={line} variant="small" style={styles.detail}>
          {line}
        </AppText>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  card: {
    marginBottom: SPACE.sm,
    paddingLeft: SPACE.md,
    borderRadius: RADIUS.panel,
  },
  headline: { flexDirection: "row", alignItems: "center" },
  heading: { flex: 1, paddingVertical: SPACE.sm },
  detail: { marginRight: SPACE.md, marginBottom: SPACE.md },
});
