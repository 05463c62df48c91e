import { useState } from "react";
import { Dimensions, Keyboard, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { ActionButton } from "@/components/button/ActionButton";
import { PhotoSheet } from "@/components/editor/PhotoSheet";
import { BowlPhoto } from "@/components/image/BowlPhoto";
import { PhotoBadge } from "@/components/image/PhotoBadge";
import { Chip } from "@/components/input/Chip";
import { AppText } from "@/components/themed/AppText";
import { Tappable } from "@/components/themed/Tappable";
import { t } from "@/constants/i18n";
import { MAX_TEXT_SCALE, PHOTO_RATIO, RADIUS, SPACE } from "@/constants/sizes";
import { useDraftForm, useDraftValue } from "@/hooks/editor/useDraftForm";
import { useTownText } from "@/hooks/queries/useTowns";
import { eatenMomentText } from "@/utils/dateText";
import { isDateGuessed, timeFrom } from "@/utils/draftEvidence";
import { placeFrom } from "@/utils/draftPlace";
import { placeSummary } from "@/utils/editorText";

// What the header, shop, stars, dish, soup and Save take. The photo gets the rest of the screen.
const ESSENTIALS_HEIGHT = 520;
const LEAST_HEIGHT = 96;

const DraftPhoto = () => {
  const { id } = useDraftForm();
  const photoKey = useDraftValue((values) => values.photoKey);
  const [isOpen, setIsOpen] = useState(false);
  const insets = useSafeAreaInsets();
  // Measured once, so that a keyboard does not resize the photo.
  const [screenHeight] = useState(() => Dimensions.get("window").height);
  const room = screenHeight - insets.top - insets.bottom - ESSENTIALS_HEIGHT;
  const maxWidth = Math.max(room, LEAST_HEIGHT) * PHOTO_RATIO;

  const handlePress = () => {
    Keyboard.dismiss();
    setIsOpen(true);
  };

  return (
    <View style={[styles.frame, photoKey && { maxWidth }]}>
      {photoKey ? (
        <Tappable testID="draft-photo" label={t("photo.change")} onPress={handlePress}>
          <BowlPhoto photoKey={photoKey} kind="photo" style={styles.photo} />
          <PhotoBadge icon="pencil" />
        </Tappable>
      ) : (
        <ActionButton
          testID="draft-photo"
          kind="quiet"
          icon="camera-plus-outline"
          label={t("photo.add")}
          onPress={handlePress}
        />
      )}
      {isOpen && <PhotoSheet draftId={id} photoKey={photoKey} onClose={() => setIsOpen(false)} />}
    </View>
  );
};

export const PhotoHeader = ({ onShowDate }) => {
  const time = useDraftValue(timeFrom);
  const isGuess = useDraftValue(isDateGuessed);
  const place = useDraftValue(placeFrom);
  const town = useTownText(place);
  return (
    <View style={styles.header}>
      <DraftPhoto />
      <AppText
        testID="shot-summary"
        variant="caption"
        tone="muted"
        maxFontSizeMultiplier={MAX_TEXT_SCALE.caption}
        style={styles.summary}
      >
        {eatenMomentText(time)}
        {"  ·  "}
        {placeSummary(place, town)}
      </AppText>
      {isGuess && (
        <Chip
          testID="date-guess"
          icon="calendar-question"
          text={t("editor.dateIsGuess")}
          trailingIcon="chevron-down"
          onPress={onShowDate}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  header: { alignItems: "center", paddingBottom: SPACE.sm },
  frame: { width: "100%" },
  photo: { borderRadius: RADIUS.panel },
  summary: { paddingTop: SPACE.xs, textAlign: "center" },
});
