import { setStringAsync } from "expo-clipboard";
import { useState } from "react";
import { StyleSheet, View } from "react-native";

import { ActionButton } from "@/components/button/ActionButton";
import { AppText } from "@/components/themed/AppText";
import { t } from "@/constants/i18n";
import { RADIUS, SPACE } from "@/constants/sizes";
import { useColors } from "@/contexts/ColorsContext";
import { feelTick } from "@/device/haptics";

// The button itself confirms the copy: a notice would lie under the sheet.
export const OwnCode = ({ code }) => {
  const colors = useColors();
  const [isCopied, setIsCopied] = useState(false);
  const handleCopy = async () => {
    feelTick();
    setIsCopied(await setStringAsync(code));
  };
  return (
    <View style={[styles.panel, { backgroundColor: colors.accentWash }]}>
      <View style={styles.text}>
        <AppText variant="caption">{t("friends.ownCode")}</AppText>
        <AppText testID="own-code" selectable variant="title" style={styles.code}>
          {code}
        </AppText>
      </View>
      <ActionButton
        testID="copy-code"
        kind="plain"
        icon={isCopied ? "check" : "content-copy"}
        label={t(isCopied ? "friends.copied" : "friends.copy")}
        onPress={handleCopy}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  panel: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.panel,
  },
  text: { flexShrink: 1, gap: 2, paddingLeft: SPACE.lg },
  code: { letterSpacing: 2 },
});
