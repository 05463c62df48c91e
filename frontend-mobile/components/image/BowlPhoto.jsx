import { Image } from "expo-image";
import { StyleSheet, View } from "react-native";

import { Icon } from "@/components/themed/Icon";
import { PHOTO_RATIO } from "@/constants/sizes";
import { useColors } from "@/hooks/colors/useColors";
import { usePhotoUri } from "@/hooks/image/usePhotoUri";

// A 4:3 picture, or a quiet stand-in. The thumbnail serves until the full photo is at hand.
// Without a `label` it is decoration.
export const BowlPhoto = ({ photoKey, kind, friendId, label = "", style }) => {
  const colors = useColors();
  const thumbnail = usePhotoUri(photoKey, "thumbnail", friendId);
  const full = usePhotoUri(kind === "photo" ? photoKey : null, "photo", friendId);
  const uri = full.data ?? thumbnail.data;

  return (
    <View style={[styles.frame, { backgroundColor: colors.fill }, style]}>
      {uri ? (
        // The files are ours to erase, so expo-image must keep no copy on disk.
        <Image
          source={{ uri }}
          recyclingKey={photoKey}
          cachePolicy="memory"
          accessible={Boolean(label)}
          accessibilityLabel={label}
          draggable={false}
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <Icon name={thumbnail.isError ? "cloud-off-outline" : "noodles"} size={28} tone="outline" />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  frame: {
    aspectRatio: PHOTO_RATIO,
    overflow: "hidden",
    alignItems: "center",
    justifyContent: "center",
  },
});
