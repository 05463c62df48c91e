import { StyleSheet, View } from "react-native";

import { Stars } from "@/components/bowl/Stars";
import { BowlPhoto } from "@/components/image/BowlPhoto";
import { Sheet } from "@/components/modals/Sheet";
import { AppText } from "@/components/themed/AppText";
import { Tappable } from "@/components/themed/Tappable";
import { t } from "@/constants/i18n";
import { PHOTO_RATIO, RADIUS, SPACE } from "@/constants/sizes";
import { useColors } from "@/hooks/colors/useColors";
import { eatenMomentText } from "@/utils/dateText";

export const SharedBowlSheet = ({ bowl, friendId, onZoom, onClose }) => {
  const colors = useColors();
  return (
    <Sheet title={bowl.shopName} onClose={onClose}>
      <View style={styles.content}>
        {bowl.photoKey && (
          <Tappable testID="shared-photo" label={t("friends.zoom")} onPress={onZoom}>
            <BowlPhoto
              photoKey={bowl.photoKey}
              friendId={friendId}
              kind="photo"
              style={styles.photo}
            />
          </Tappable>
        )}
        <View style={styles.facts}>
          <Stars count={bowl.stars} size={20} />
          <AppText variant="small" tone="muted">
            {eatenMomentText(bowl)}
          </AppText>
        </View>
        <AppText variant="strong" style={{ color: colors.soups[bowl.soupType] }}>
          {[t(`soups.${bowl.soupType}`), ...bowl.soupTags].join(" · ")}
        </AppText>
        {Boolean(bowl.memo) && (
          <AppText selectable variant="prose">
            {bowl.memo}
          </AppText>
        )}
      </View>
    </Sheet>
  );
};

const styles = StyleSheet.create({
  content: { gap: SPACE.sm, paddingBottom: SPACE.sm },
  photo: { width: "100%", aspectRatio: PHOTO_RATIO, borderRadius: RADIUS.panel },
  facts: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
  },
});
