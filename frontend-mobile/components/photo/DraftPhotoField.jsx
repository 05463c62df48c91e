import { useRoute } from "@react-navigation/native";
import { useEffect, useEffectEvent, useState } from "react";
import { Keyboard, StyleSheet } from "react-native";

import { ActionButton } from "@/components/button/ActionButton";
import { BowlPhoto } from "@/components/image/BowlPhoto";
import { PhotoBadge } from "@/components/image/PhotoBadge";
import { PhotoSheet } from "@/components/photo/PhotoSheet";
import { Tappable } from "@/components/themed/Tappable";
import { t } from "@/constants/i18n";
import { RADIUS } from "@/constants/sizes";

// `onShot` gets whichever of {eatenAt, eatenOffset} and {lat, lng} a picked photo states.
export const DraftPhotoField = ({ draft, onShot }) => {
  const { photoKey } = draft.content;
  const [isOpen, setIsOpen] = useState(false);

  // A photo picked on the camera screen comes back with the route.
  const pickedShot = useRoute().params?.pickedShot;
  const passOn = useEffectEvent(onShot);
  useEffect(() => {
    if (pickedShot) passOn(pickedShot);
  }, [pickedShot]);

  const handlePress = () => {
    Keyboard.dismiss();
    setIsOpen(true);
  };

  return (
    <>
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
      {isOpen && <PhotoSheet draft={draft} onShot={onShot} onClose={() => setIsOpen(false)} />}
    </>
  );
};

const styles = StyleSheet.create({
  photo: { borderRadius: RADIUS.panel },
});
