import { CameraView, useCameraPermissions } from "expo-camera";
import { useEffect, useImperativeHandle, useLayoutEffect, useRef } from "react";
import { Platform, StyleSheet } from "react-native";

import { requireDiskSpace } from "@/device/diskSpace";
import { watchForeground } from "@/device/foreground";

// iOS keeps to the silent switch and to local law. On Android the library would click even in silent mode.
const SHOT_OPTIONS = { quality: 0.92, shutterSound: Platform.OS === "ios" };
const START_LIMIT_MS = 6000;

// Fills its 4:3 parent, which must centre and clip it.
// `onStatus` hears "starting", "ready", "denied" or "unavailable", and
// `ref.capture()` gives {file, pixels} once it is ready.
export const Viewfinder = ({ ref, isTorchOn, onStatus }) => {
  const camera = useRef(null);
  const [permission, , recheckPermission] = useCameraPermissions({ get: false, request: true });
  const isGranted = permission?.granted;
  const startTimer = useRef(null);

  // A layout effect, so that "starting" can never come after the camera's own "ready".
  useLayoutEffect(() => {
    if (isGranted !== false) return undefined;
    onStatus("denied");
    return () => onStatus("starting");
  }, [isGranted, onStatus]);

  // The user may be coming back from the system's settings.
  useEffect(() => {
    if (isGranted !== false) return undefined;
    return watchForeground((isInFront) => isInFront && recheckPermission());
  }, [isGranted, recheckPermission]);

  // Android says nothing while another app holds the camera, and "ready" once that app lets go.
  useLayoutEffect(() => {
    if (!isGranted) return undefined;
    startTimer.current = setTimeout(onStatus, START_LIMIT_MS, "unavailable");
    return () => clearTimeout(startTimer.current);
  }, [isGranted, onStatus]);

  const handleReady = () => {
    clearTimeout(startTimer.current);
    onStatus("ready");
  };

  useImperativeHandle(ref, () => ({
    capture: async () => {
      const shot = await camera.current.takePictureAsync(SHOT_OPTIONS).catch((error) => {
        requireDiskSpace();
        throw error;
      });
      return { file: shot.uri, pixels: shot.width * shot.height };
    },
  }));

  if (!isGranted) return null;
  return (
    <CameraView
      ref={camera}
      facing="back"
      enableTorch={isTorchOn}
      onCameraReady={handleReady}
      onMountError={() => onStatus("unavailable")}
      style={Platform.OS === "ios" ? styles.wholeSensor : StyleSheet.absoluteFill}
    />
  );
};

const styles = StyleSheet.create({
  // iOS crops a shot to the view, then turns it with the phone. Cropped to 4:3 and turned, it would
  // lose part of the bowl to our own 4:3 frame, so the view has the sensor's shape.
  wholeSensor: { width: "100%", aspectRatio: 3 / 4 },
});
