import { Component } from "react";
import { Platform, StyleSheet, View } from "react-native";

import { writeCacheFile } from "./cacheFiles";
import { createPermission } from "./permission";

export const cameraPermission = createPermission();
export const useCameraPermissions = cameraPermission.use;
export const Camera = {
  getCameraPermissionsAsync: cameraPermission.get,
  requestCameraPermissionsAsync: cameraPermission.request,
};

// `scene` is what the sensor sees with the phone upright, 1200×1600, and `degrees` how far the
// phone is turned. With no scene, a shot is a drawn bowl.
export const camera = { scene: null, degrees: 0, isBusy: false, onShot: jest.fn() };

// iOS crops to the view's shape, which is its 4:3 parent's unless it has its own. Android does not.
const shotOf = async (style) => {
  const ratio = Platform.OS === "ios" ? (StyleSheet.flatten(style).aspectRatio ?? 4 / 3) : 3 / 4;
  const seen = await host
    .sharp(camera.scene)
    .resize(1200, 1200 / ratio)
    .toBuffer();
  return host.sharp(seen).rotate(camera.degrees).jpeg().toBuffer();
};

export class CameraView extends Component {
  // While another app holds the camera, there is no event at all.
  componentDidMount() {
    camera.becomeFree = () => this.props.onCameraReady();
    if (!camera.isBusy) queueMicrotask(camera.becomeFree);
  }

  async takePictureAsync(options) {
    camera.onShot(options);
    const jpeg = await (camera.scene ? shotOf(this.props.style) : host.bowlPicture());
    const { width, height } = await host.sharp(jpeg).metadata();
    return { uri: writeCacheFile("Camera", jpeg), width, height, format: "jpg" };
  }

  render() {
    return <View {...this.props} />;
  }
}
