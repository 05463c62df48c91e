import { StyleSheet, View } from "react-native";

import { Verdict } from "@/components/bowl/Verdict";
import { BowlPhoto } from "@/components/image/BowlPhoto";
import { PhotoBadge } from "@/components/image/PhotoBadge";
import { Sheet } from "@/components/modals/Sheet";
import { AppText } from "@/components/themed/AppText";
import { Tappable } from "@/components/themed/Tappable";
import { t } from "@/constants/i18n";
import { RADIUS, SPACE } from "@/constants/sizes";
import { eatenMomentText } from "@/utils/dateText";

export const SharedBowlSheet = ({ bowl, friendId, onZoom, onClose }) => (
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
          <PhotoBadge icon="arrow-expand" />
        </Tappable>
      )}
      <Verdict bowl={bowl} />
      <AppText variant="small" tone="muted">
        {[eatenMomentText(bowl), ...bowl.soupTags].join(" · ")}
      </AppText>
      {Boolean(bowl.memo) && (
        <AppText selectable variant="prose">
          {bowl.memo}
        </AppText>
      )}
    </View>
  </Sheet>
);

const styles = StyleSheet.create({
  content: { gap: SPACE.sm, paddingBottom: SPACE.sm },
  photo: { borderRadius: RADIUS.panel },
});
