import { StyleSheet } from "react-native";

import { ActionButton } from "@/components/button/ActionButton";
import { BlankSlate } from "@/components/common/BlankSlate";
import { BottomBar } from "@/components/common/BottomBar";
import { ProgressBar } from "@/components/common/ProgressBar";
import { t } from "@/constants/i18n";
import { errorText } from "@/utils/errorText";

export const transferErrorText = (error) =>
  error.details ? t(`transfer.errors.${error.code}`, error.details) : errorText(error);

// A line under `group` in transfer.json for each of these counts that is not zero.
export const countLines = (group, counts) =>
  Object.entries(counts)
    .filter(([, count]) => count > 0)
    .map(([name, count]) => t(`transfer.${group}.${name}`, { count }));

const joined = (texts, separator) => texts.filter(Boolean).join(separator) || null;

// A whole screen that says where things stand. The last of `actions` is the main one.
export const TransferStatus = ({ icon, title, lines = [], advice, actions, children }) => (
  <>
    <BlankSlate icon={icon} title={title} hint={joined([joined(lines, "\n"), advice], "\n\n")}>
      {children}
    </BlankSlate>
    <BottomBar>
      {actions.map((action) => (
        <ActionButton
          key={action.testID}
          kind={action === actions.at(-1) ? "primary" : "quiet"}
          style={styles.action}
          {...action}
        />
      ))}
    </BottomBar>
  </>
);

export const TaskProgress = ({ icon, title, progress, onCancel }) => {
  const { stage = "preparing", done = 0, total = 1 } = progress ?? {};
  return (
    <TransferStatus
      icon={icon}
      title={title}
      lines={[t("transfer.keepOpen")]}
      actions={[
        { testID: "transfer-cancel", kind: "quiet", label: t("cancel"), onPress: onCancel },
      ]}
    >
      <ProgressBar
        testID="transfer-progress"
        text={t(`transfer.stages.${stage}`, { done, total })}
        done={done}
        total={total}
        style={styles.progress}
      />
    </TransferStatus>
  );
};

const styles = StyleSheet.create({
  action: { flex: 1, paddingHorizontal: 0 },
  progress: { alignSelf: "stretch" },
});
