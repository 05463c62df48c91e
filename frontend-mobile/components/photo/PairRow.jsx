import { useQuery } from "@tanstack/react-query";
import { Image } from "expo-image";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/themed/AppText";
import { Icon } from "@/components/themed/Icon";
import { Tappable } from "@/components/themed/Tappable";
import { t } from "@/constants/i18n";
import { PHOTO_RATIO, RADIUS, SPACE } from "@/constants/sizes";
import { useColors } from "@/contexts/ColorsContext";
import { eatenDayText } from "@/utils/dateText";

// A picked photo beside the bowl that it would join, and why.
export const PairRow = ({ pair, previewOf, isTicked, onToggle }) => {
  const colors = useColors();
  const { bowl, photo, reason } = pair;
  const { fingerprint } = photo.facts;
  const { data: uri } = useQuery({
    queryKey: ["pickPreview", fingerprint],
    queryFn: ({ signal }) => previewOf(photo, signal),
    networkMode: "always",
    retry: false,
    gcTime: 0,
  });
  const [day, why] = [eatenDayText(bowl), t(`photo.pairs.${reason}`)];

  return (
    <Tappable
      testID="photo-pair"
      role="checkbox"
      aria-checked={isTicked}
      label={[bowl.shopName, day, why, photo.pick.name].join(", ")}
      onPress={() => onToggle(pair)}
      style={[styles.row, { borderColor: colors.divider }]}
    >
      <View style={[styles.frame, { backgroundColor: colors.fill }, !isTicked && styles.unticked]}>
        {uri && (
          <Image
            source={{ uri }}
            recyclingKey={fingerprint}
            cachePolicy="none"
            accessibilityLabel=""
            style={StyleSheet.absoluteFill}
          />
        )}
      </View>
      <View style={styles.text}>
        <AppText variant="strong" numberOfLines={2}>
          {bowl.shopName}
        </AppText>
        <AppText variant="small">{day}</AppText>
        <AppText variant="caption" tone="muted">
          {why}
        </AppText>
        <AppText variant="caption" tone="muted" numberOfLines={1}>
          {photo.pick.name}
        </AppText>
      </View>
      <Icon
        name={isTicked ? "check-circle" : "circle-outline"}
        size={24}
        tone={isTicked ? "accent" : "muted"}
      />
    </Tappable>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACE.md,
    paddingVertical: SPACE.sm,
    borderBottomWidth: StyleSheet.hairlineWidth,
  },
  frame: { width: 104, aspectRatio: PHOTO_RATIO, borderRadius: RADIUS.card, overflow: "hidden" },
  unticked: { opacity: 0.4 },
  text: { flex: 1, gap: 2 },
});
