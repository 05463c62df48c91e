import { ScrollView, StyleSheet } from "react-native";

import { BowlMark } from "@/components/common/BowlMark";
import { AppText } from "@/components/themed/AppText";
import { Icon } from "@/components/themed/Icon";
import { SPACE } from "@/constants/sizes";

// Says why there is nothing to show; `children` offer what to do next. No `icon` shows the bowl.
export const BlankSlate = ({ icon, title, hint, children }) => (
  <ScrollView contentContainerStyle={styles.slate} keyboardShouldPersistTaps="handled">
    {icon ? <Icon name={icon} size={72} tone="divider" /> : <BowlMark />}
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

const styles = StyleSheet.create({
  slate: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: SPACE.sm,
    padding: SPACE.xxl,
  },
  centred: { textAlign: "center" },
  hint: { marginBottom: SPACE.sm },
});
