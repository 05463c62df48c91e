import { StyleSheet, View } from "react-native";

import { PinchBox } from "@/components/image/PinchBox";
import { CaptionedAction } from "@/components/photo/CaptionedAction";
import { DarkPage } from "@/components/photo/DarkPage";
import { AppText } from "@/components/themed/AppText";
import { t } from "@/constants/i18n";
import { SPACE } from "@/constants/sizes";
import { usePhotoExport } from "@/hooks/image/usePhotoExport";
import { usePhotoUri } from "@/hooks/image/usePhotoUri";
import { useZoom } from "@/hooks/image/useZoom";
import { MAX_ZOOM } from "@/utils/zoom";

const STEP = 2;

export default function PhotoZoomScreen({ route }) {
  const { photoKey, friendId } = route.params;
  const zoom = useZoom();
  const { saveToLibrary } = usePhotoExport();
  const { isError } = usePhotoUri(photoKey, "photo", friendId);

  return (
    <DarkPage title={t("photo.title")}>
      <PinchBox zoom={zoom} photoKey={photoKey} friendId={friendId} style={styles.photo} />
      {isError && (
        <AppText role="alert" variant="small" tone="muted" style={styles.note}>
          {t("photo.notDownloaded")}
        </AppText>
      )}
      <View style={styles.actions}>
        <CaptionedAction
          testID="zoom-out"
          icon="magnify-minus-outline"
          label={t("photo.zoomOut")}
          disabled={zoom.scale <= 1}
          onPress={() => zoom.zoomBy(1 / STEP)}
        />
        <CaptionedAction
          testID="zoom-in"
          icon="magnify-plus-outline"
          label={t("photo.zoomIn")}
          disabled={zoom.scale >= MAX_ZOOM}
          onPress={() => zoom.zoomBy(STEP)}
        />
        {!friendId && (
          <CaptionedAction
            icon="tray-arrow-down"
            label={t("photo.saveToLibrary")}
            onPress={() => saveToLibrary(photoKey)}
          />
        )}
      </View>
    </DarkPage>
  );
}

const styles = StyleSheet.create({
  photo: { flex: 1 },
  note: { textAlign: "center", paddingHorizontal: SPACE.xl },
  actions: { flexDirection: "row", padding: SPACE.md },
});
