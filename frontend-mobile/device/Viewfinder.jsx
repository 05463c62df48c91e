import { CameraView, useCameraPermissions } from "expo-camera";
import { useEffect, useImperativeHandle, useLayoutEffect, useRef } from "react";
import { AppState, StyleSheet } from "react-native";

import { requireDiskSpace } from "@/device/diskSpace";

const ORIGINAL_QUALITY = 0.92;

// Fills its parent. `onStatus` hears "starting", "ready", "denied" or "unavailable", and
// `ref.capture()` gives {file, pixels} once it is ready.
export const Viewfinder = ({ ref, isTorchOn, onStatus }) => {
  const camera = useRef(null);
  const [permission, , recheckPermission] = useCameraPermissions({ get: false, request: true });
  const isGranted = permission?.granted;

  // A layout effect, so that "starting" can never come after the camera's own "ready".
  useLayoutEffect(() => {
    if (isGranted !== false) return undefined;
    onStatus("denied");
    return () => onStatus("starting");
  }, [isGranted, onStatus]);

  // The user may be coming back from the system's settings.
  useEffect(() => {
    if (isGranted !== false) return undefined;
    const listener = AppState.addEventListener("change", (state) => {
      if (state === "active") recheckPermission();
    });
    return () => listener.remove();
  }, [isGranted, recheckPermission]);

  useImperativeHandle(ref, () => ({
    capture: async () => {
      const shot = await camera.current
        .takePictureAsync({ quality: ORIGINAL_QUALITY })
        .catch((error) => {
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
      onCameraReady={() => onStatus("ready")}
      onMountError={() => onStatus("unavailable")}
      style={StyleSheet.absoluteFill}
    />
  );
};
