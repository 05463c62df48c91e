import { Image } from "expo-image";
import { StyleSheet, View } from "react-native";

import { Icon } from "@/components/themed/Icon";
import { PHOTO_RATIO } from "@/constants/sizes";
import { useColors } from "@/contexts/ColorsContext";
import { usePhotoUri } from "@/hooks/image/usePhotoUri";

const StandIn = ({ icon = "noodles", size }) => <Icon name={icon} size={size} tone="outline" />;

const Thumbnail = ({ photoKey, friendId, label, iconSize, betterUri }) => {
  const { data, isError } = usePhotoUri(photoKey, "thumbnail", friendId);
  const uri = betterUri ?? data;
  if (!uri)
    return isError ? (
      <StandIn icon="cloud-off-outline" size={iconSize} />
    ) : (
      <View testID="photo-loading" style={StyleSheet.absoluteFill} />
    );
  // The files are ours to erase, so expo-image must keep no copy on disk.
  return (
    <Image
      source={{ uri }}
      recyclingKey={photoKey}
      cachePolicy="memory"
      accessible={Boolean(label)}
      accessibilityLabel={label}
      draggable={false}
      style={StyleSheet.absoluteFill}
    />
  );
};

// The thumbnail serves until the full photo is at hand.
const FullPhoto = (props) => {
  const { data } = usePhotoUri(props.photoKey, "photo", props.friendId);
  return <Thumbnail {...props} betterUri={data} />;
};

// A 4:3 picture, or a quiet stand-in. Without a `label` it is decoration.
export const BowlPhoto = ({ photoKey, kind, friendId, label = "", iconSize = 28, style }) => {
  const colors = useColors();
  const Picture = kind === "photo" ? FullPhoto : Thumbnail;
  return (
    <View style={[styles.frame, { backgroundColor: colors.fill }, style]}>
      {photoKey ? (
        <Picture photoKey={photoKey} friendId={friendId} label={label} iconSize={iconSize} />
      ) : (
        <StandIn size={iconSize} />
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
