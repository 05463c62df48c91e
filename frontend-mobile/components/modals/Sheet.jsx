import { ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { IconAction } from "@/components/button/IconAction";
import { Overlay } from "@/components/modals/Overlay";
import { AppText } from "@/components/themed/AppText";
import { t } from "@/constants/i18n";
import { MAX_TEXT_SCALE, PHONE_WIDTH, RADIUS, SPACE } from "@/constants/sizes";
import { useColors } from "@/contexts/ColorsContext";

// Open for as long as it is rendered. Its content scrolls; `footer` stays in view.
// iOS cannot present a system picker while a sheet is closing: pick first, then close.
export const Sheet = ({ title, onClose, footer, children }) => {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  return (
    <Overlay label={title} onClose={onClose} style={styles.overlay}>
      <View
        style={[
          styles.sheet,
          {
            backgroundColor: colors.card,
            marginTop: insets.top + SPACE.xxl,
            paddingBottom: insets.bottom + SPACE.md,
          },
        ]}
      >
        <View style={styles.header}>
          <AppText
            role="heading"
            variant="heading"
            numberOfLines={4}
            maxFontSizeMultiplier={MAX_TEXT_SCALE.header}
            style={styles.title}
          >
            {title}
          </AppText>
          <IconAction icon="close" tone="muted" label={t("close")} onPress={onClose} />
        </View>
        <ScrollView contentContainerStyle={styles.inset} keyboardShouldPersistTaps="handled">
          {children}
        </ScrollView>
        {footer && <View style={[styles.inset, styles.footer]}>{footer}</View>}
      </View>
    </Overlay>
  );
};

const styles = StyleSheet.create({
  overlay: { justifyContent: "flex-end" },
  sheet: {
    width: "100%",
    maxWidth: PHONE_WIDTH,
    flexShrink: 1,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
  },
  header: { flexDirection: "row", alignItems: "center", padding: SPACE.sm, paddingLeft: SPACE.lg },
  title: { flex: 1 },
  inset: { paddingHorizontal: SPACE.lg },
  footer: { paddingTop: SPACE.md },
});
