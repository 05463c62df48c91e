import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { IconAction } from "@/components/button/IconAction";
import { AppText } from "@/components/themed/AppText";
import { t } from "@/constants/i18n";
import { MAX_TEXT_SCALE, SPACE, TOUCH_TARGET } from "@/constants/sizes";
import { useColors } from "@/contexts/ColorsContext";

// As wide as the other side, which centres the title, unless the actions need more.
const Actions = ({ children }) => {
  const [minWidth, setMinWidth] = useState(0);
  return (
    <View style={[styles.side, { minWidth }]}>
      <View
        style={styles.actions}
        onLayout={({ nativeEvent }) => setMinWidth(nativeEvent.layout.width)}
      >
        {children}
      </View>
    </View>
  );
};

// A screen's background and header. A tab has no Back button, and the tab bar keeps it off the home bar.
// A page that `ownsBottom` pads that edge itself.
export const Page = ({ title, isTab = false, ownsBottom = isTab, actions, children }) => {
  const colors = useColors();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const paddingBottom = ownsBottom ? 0 : insets.bottom;
  return (
    <View style={[styles.page, { backgroundColor: colors.page, paddingBottom }]}>
      <View style={{ backgroundColor: colors.bar, paddingTop: insets.top }}>
        <View style={styles.header}>
          <View style={styles.side}>
            {!isTab && (
              <IconAction
                testID="back"
                icon="arrow-left"
                label={t("back")}
                onPress={() => navigation.goBack()}
              />
            )}
          </View>
          <AppText
            role="heading"
            variant="heading"
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_TEXT_SCALE.header}
            style={styles.title}
          >
            {title}
          </AppText>
          <Actions>{actions}</Actions>
        </View>
      </View>
      {children}
    </View>
  );
};

const styles = StyleSheet.create({
  page: { flex: 1 },
  header: {
    minHeight: 48,
    flexDirection: "row",
    alignItems: "center",
    paddingHorizontal: SPACE.xs,
  },
  side: { flexGrow: 1, flexBasis: TOUCH_TARGET, flexShrink: 0, flexDirection: "row" },
  actions: { flexDirection: "row", marginLeft: "auto" },
  title: { flexShrink: 1 },
});
