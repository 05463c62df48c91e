import { hasPosition } from "@ramen-log/domain/geo/distance";
import { useState } from "react";
import { useWatch } from "react-hook-form";
import { Dimensions, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { DraftPhotoField } from "@/components/photo/DraftPhotoField";
import { AppText } from "@/components/themed/AppText";
import { t } from "@/constants/i18n";
import { PHOTO_RATIO, SPACE } from "@/constants/sizes";
import { applyChanges } from "@/hooks/editor/useDraftForm";
import { eatenMomentText } from "@/utils/dateText";
import { withPickedPhoto } from "@/utils/draftRules";

// What the header, shop, stars, soup and Save take. The photo gets the rest of the screen.
const ESSENTIALS_HEIGHT = 472;
const LEAST_HEIGHT = 96;

export const PhotoHeader = ({ draft, form }) => {
  const insets = useSafeAreaInsets();
  // Measured once, so that a keyboard does not resize the photo.
  const [screenHeight] = useState(() => Dimensions.get("window").height);
  const room = screenHeight - insets.top - insets.bottom - ESSENTIALS_HEIGHT;
  const maxWidth = Math.max(room, LEAST_HEIGHT) * PHOTO_RATIO;
  const [eatenAt, eatenOffset, lat, lng] = useWatch({
    control: form.control,
    name: ["eatenAt", "eatenOffset", "lat", "lng"],
  });

  const handleShot = (shot) => {
    if (draft.origin !== "edit") applyChanges(form, withPickedPhoto(form.getValues(), shot));
  };

  return (
    <View style={styles.header}>
      <View style={[styles.photo, draft.content.photoKey && { maxWidth }]}>
        <DraftPhotoField draft={draft} onShot={handleShot} />
      </View>
      <AppText testID="shot-summary" variant="caption" tone="muted" style={styles.summary}>
        {eatenMomentText({ eatenAt, eatenOffset })}
        {"  ·  "}
        {t(hasPosition({ lat, lng }) ? "editor.hasLocation" : "bowl.noLocation")}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  header: { alignItems: "center", gap: SPACE.xs, paddingBottom: SPACE.sm },
  photo: { width: "100%" },
  summary: { textAlign: "center" },
});
