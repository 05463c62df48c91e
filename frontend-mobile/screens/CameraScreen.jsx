import { useEffect, useState } from "react";
import { ScrollView, StyleSheet, View } from "react-native";

import { IconAction } from "@/components/button/IconAction";
import { BowlGuide } from "@/components/camera/BowlGuide";
import { CameraTrouble } from "@/components/camera/CameraTrouble";
import { Shutter } from "@/components/camera/Shutter";
import { CaptionedAction } from "@/components/photo/CaptionedAction";
import { DarkPage } from "@/components/photo/DarkPage";
import { FilterStrip } from "@/components/photo/FilterStrip";
import { AppText } from "@/components/themed/AppText";
import { t } from "@/constants/i18n";
import { MAX_TEXT_SCALE, PHOTO_RATIO, SPACE } from "@/constants/sizes";
import { beginLocating } from "@/device/location";
import { Viewfinder } from "@/device/Viewfinder";
import { useCameraActions } from "@/hooks/image/useCameraActions";
import { useViewfinder } from "@/hooks/image/useViewfinder";

export default function CameraScreen({ route }) {
  const draftId = route.params?.draftId;
  const [filter, setFilter] = useState("none");
  const [isTorchOn, setIsTorchOn] = useState(false);
  const { viewfinder, status, isHolding, onStatus, capture, whenReady, instead } = useViewfinder();
  const { shoot, pick, skipPhoto, isBusy } = useCameraActions({ draftId, filter, capture });
  const hasTrouble = status === "denied" || status === "unavailable";
  useEffect(() => beginLocating(), []);

  const torch = status === "ready" && (
    <IconAction
      testID="torch"
      role="switch"
      aria-checked={isTorchOn}
      label={t("camera.torch")}
      icon={isTorchOn ? "flashlight" : "flashlight-off"}
      tone={isTorchOn ? "star" : "text"}
      onPress={() => setIsTorchOn(!isTorchOn)}
    />
  );

  return (
    <DarkPage title={t("camera.title")} actions={torch}>
      {hasTrouble && <CameraTrouble status={status} />}
      <ScrollView
        aria-hidden={hasTrouble}
        style={hasTrouble && styles.hidden}
        contentContainerStyle={styles.stage}
      >
        <View testID="viewfinder" style={styles.viewfinder}>
          <Viewfinder ref={viewfinder} isTorchOn={isTorchOn} onStatus={onStatus} />
          <BowlGuide filter={filter} />
        </View>
        <AppText
          variant="small"
          tone="muted"
          maxFontSizeMultiplier={MAX_TEXT_SCALE.caption}
          style={styles.hint}
        >
          {t("camera.hint")}
        </AppText>
      </ScrollView>
      <FilterStrip value={filter} onChange={setFilter} />
      <View style={styles.controls}>
        <CaptionedAction
          testID="pick-photo"
          icon="image-multiple-outline"
          label={t(isBusy && hasTrouble ? "loading" : "camera.library")}
          onPress={() => instead(pick)}
        />
        {!hasTrouble && <Shutter isBusy={isBusy || isHolding} onPress={() => whenReady(shoot)} />}
        {draftId ? (
          !hasTrouble && <View style={styles.gap} />
        ) : (
          <CaptionedAction
            testID="no-photo"
            icon="pencil-outline"
            label={t("camera.noPhoto")}
            onPress={() => instead(skipPhoto)}
          />
        )}
      </View>
    </DarkPage>
  );
}

const styles = StyleSheet.create({
  stage: { flexGrow: 1, justifyContent: "center" },
  // Not `display: "none"`, which can unmount the native view: a busy camera may yet start.
  hidden: { position: "absolute", width: "100%", opacity: 0, pointerEvents: "none" },
  viewfinder: {
    aspectRatio: PHOTO_RATIO,
    justifyContent: "center",
    overflow: "hidden",
    backgroundColor: "#000000",
  },
  hint: { textAlign: "center", padding: SPACE.md },
  controls: {
    flexDirection: "row",
    alignItems: "center",
    padding: SPACE.md,
    paddingBottom: SPACE.xl,
  },
  gap: { flex: 1 },
});
