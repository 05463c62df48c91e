import { useNavigation } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";

import { PhotoBadge } from "@/components/image/PhotoBadge";
import { PinchBox } from "@/components/image/PinchBox";
import { Tappable } from "@/components/themed/Tappable";
import { t } from "@/constants/i18n";
import { useZoom } from "@/hooks/image/useZoom";

// Fills its parent's width. It zooms in place, and a tap opens it on the whole screen.
export const ZoomablePhoto = ({ photoKey }) => {
  const navigation = useNavigation();
  const open = () => navigation.navigate("PhotoZoom", { photoKey });
  const zoom = useZoom(open);
  return (
    <View testID="bowl-photo">
      <PinchBox zoom={zoom} photoKey={photoKey} />
      <Tappable
        testID="open-photo"
        label={t("photo.fullScreen")}
        onPress={open}
        style={styles.corner}
      >
        <PhotoBadge icon="arrow-expand" />
      </Tappable>
    </View>
  );
};

const styles = StyleSheet.create({
  corner: { position: "absolute", right: 0, bottom: 0, width: 56, height: 56 },
});
