import { StyleSheet, View } from "react-native";

import { ProgressBar } from "@/components/common/ProgressBar";
import { AppText } from "@/components/themed/AppText";
import { Icon } from "@/components/themed/Icon";
import { t } from "@/constants/i18n";
import { MAX_TEXT_SCALE, RADIUS, SPACE } from "@/constants/sizes";
import { useColors } from "@/contexts/ColorsContext";
import { useSyncState } from "@/hooks/sync/useSyncState";
import { AppError } from "@/utils/errors";
import { errorText } from "@/utils/errorText";

// Unlike an outage, these last until someone acts.
const LASTING_PROBLEMS = ["server_outdated", "account_full", "server_full", "photos_waiting"];

const ProblemNote = ({ code }) => {
  const colors = useColors();
  return (
    <View
      testID="sync-problem"
      role="status"
      style={[styles.note, { backgroundColor: colors.fill }]}
    >
      <Icon name="cloud-off-outline" size={20} />
      <AppText
        variant="small"
        maxFontSizeMultiplier={MAX_TEXT_SCALE.header}
        style={styles.noteText}
      >
        {errorText(new AppError(code), "sync")}
      </AppText>
    </View>
  );
};

// What Home says about sync: how far a long pull has got, or why the server takes no more.
export const SyncProgress = () => {
  const progress = useSyncState((status) => status.progress);
  const problem = useSyncState((status) => status.problem);
  if (progress) {
    return (
      <ProgressBar
        testID="sync-progress"
        text={t("sync.progress", progress)}
        done={progress.received}
        total={progress.total}
        style={styles.bar}
      />
    );
  }
  return LASTING_PROBLEMS.includes(problem) ? <ProblemNote code={problem} /> : null;
};

const styles = StyleSheet.create({
  note: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACE.sm,
    marginHorizontal: SPACE.md,
    marginBottom: SPACE.sm,
    padding: SPACE.sm,
    borderRadius: RADIUS.card,
  },
  noteText: { flex: 1 },
  bar: { paddingHorizontal: SPACE.md, paddingBottom: SPACE.sm },
});
