import { StyleSheet } from "react-native";
import { Snackbar } from "react-native-paper";

import { LIST_END_SPACE, SPACE, TOUCH_TARGET } from "@/constants/sizes";
import { dismissNotice, useNoticeStore } from "@/hooks/store/useNoticeStore";

const READING_MS = 4000;
const DECIDING_MS = 7000;

export const NoticeBar = () => {
  const notice = useNoticeStore((store) => store.notice);
  if (!notice) return null;
  return (
    <Snackbar
      key={notice.id}
      testID="notice"
      visible
      duration={notice.action ? DECIDING_MS : READING_MS}
      action={notice.action && { ...notice.action, contentStyle: styles.action }}
      onDismiss={dismissNotice}
      wrapperStyle={styles.lifted}
    >
      {notice.text}
    </Snackbar>
  );
};

const styles = StyleSheet.create({
  // Clear of the tab bar, the camera button and Save.
  lifted: { bottom: LIST_END_SPACE + SPACE.xl },
  action: { minHeight: TOUCH_TARGET },
});
