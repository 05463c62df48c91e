import { ScrollView, StyleSheet, useWindowDimensions } from "react-native";

import { BowlMark } from "@/components/common/BowlMark";
import { AppText } from "@/components/themed/AppText";
import { Icon } from "@/components/themed/Icon";
import { SPACE } from "@/constants/sizes";

// A list gives its empty state no height, which would leave it at the top of a tall screen.
const LEAST_SHARE_OF_SCREEN = 0.55;

// Says why there is nothing to show; `children` offer what to do next. No `icon` shows the bowl.
export const BlankSlate = ({ icon, title, hint, children }) => {
  const minHeight = useWindowDimensions().height * LEAST_SHARE_OF_SCREEN;
  return (
    <ScrollView
      contentContainerStyle={[styles.slate, { minHeight }]}
      keyboardShouldPersistTaps="handled"
    >
      {icon ? <Icon name={icon} size={64} tone="outline" /> : <BowlMark />}
      <AppText role="heading" variant="title" style={styles.centred}>
        {title}
      </AppText>
      {hint && (
        <AppText variant="prose" tone="muted" style={[styles.centred, styles.hint]}>
          {hint}
        </AppText>
      )}
      {children}
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  slate: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: SPACE.sm,
    paddingHorizontal: SPACE.xl,
    paddingVertical: SPACE.xxl,
  },
  centred: { textAlign: "center" },
  hint: { marginBottom: SPACE.sm },
});
