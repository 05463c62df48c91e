import { JsiSkApi } from "@shopify/react-native-skia/lib/commonjs/skia/web";

// Skia itself, compiled to WebAssembly, behind the same API as on a phone.
module.exports = {
  ...require("@shopify/react-native-skia/lib/commonjs/skia/types"),
  Skia: JsiSkApi(global.CanvasKit),
};
