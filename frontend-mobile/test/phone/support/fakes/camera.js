import { Component } from "react";
import { View } from "react-native";

import { writeCacheFile } from "./cacheFiles";
import { createPermission } from "./permission";

export const cameraPermission = createPermission();
export const useCameraPermissions = cameraPermission.use;
export const Camera = {
  getCameraPermissionsAsync: cameraPermission.get,
  requestCameraPermissionsAsync: cameraPermission.request,
};

export class CameraView extends Component {
  componentDidMount() {
    this.props.onCameraReady?.();
  }

  async takePictureAsync() {
    const uri = writeCacheFile("Camera", await host.bowlPicture());
    return { uri, width: 1600, height: 1200, format: "jpg" };
  }

  render() {
    return <View {...this.props} />;
  }
}
