import { StyleSheet, View } from "react-native";

import { Stars } from "@/components/bowl/Stars";
import { AppText } from "@/components/themed/AppText";
import { t } from "@/constants/i18n";
import { SPACE } from "@/constants/sizes";
import { useColors } from "@/contexts/ColorsContext";

// An open bowl's stars and soup. `children` stand at the end of the line.
export const Verdict = ({ bowl: { stars, soupType }, children }) => (
  <View style={styles.line}>
    <Stars count={stars} size={22} />
    <AppText variant="strong" style={{ color: useColors().soups[soupType] }}>
      {t(`soups.${soupType}`)}
    </AppText>
    {children}
  </View>
);

const styles = StyleSheet.create({
  line: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", columnGap: SPACE.md },
});
