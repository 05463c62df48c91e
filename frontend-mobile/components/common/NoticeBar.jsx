import { useEffect } from "react";
import { KeyboardAvoidingView, StyleSheet, View } from "react-native";
import { Snackbar } from "react-native-paper";

import { LIST_END_SPACE, SPACE, TOUCH_TARGET } from "@/constants/sizes";
import { useAccountActions } from "@/contexts/AccountContext";
import { dismissNotice, useNoticeStore } from "@/hooks/store/useNoticeStore";

const READING_MS = 4000;
const DECIDING_MS = 7000;

const Notice = () => {
  const notice = useNoticeStore((store) => store.notice);
  const { store: accounts } = useAccountActions();

  // A notice, and its Undo, belong to the account that was open.
  useEffect(
    () =>
      accounts.subscribe(({ opened }, before) => {
        if (before.opened && opened !== before.opened) dismissNotice();
      }),
    [accounts],
  );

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

// Always mounted: one that came with the notice would have missed the keyboard's opening.
export const NoticeBar = () => (
  <KeyboardAvoidingView behavior="padding" style={[StyleSheet.absoluteFill, styles.layer]}>
    <View style={styles.layer}>
      <Notice />
    </View>
  </KeyboardAvoidingView>
);

const styles = StyleSheet.create({
  layer: { flex: 1, pointerEvents: "box-none" },
  // Clear of the tab bar, the camera button and Save.
  lifted: { bottom: LIST_END_SPACE + SPACE.xl },
  action: { minHeight: TOUCH_TARGET },
});
