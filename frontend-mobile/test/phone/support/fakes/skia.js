import { JsiSkApi } from "@shopify/react-native-skia/lib/commonjs/skia/web";

import { readFile } from "./cacheFiles";

// Skia itself, compiled to WebAssembly, behind the same API as on a phone.
const Skia = JsiSkApi(global.CanvasKit);
Skia.Data.fromURI = async (uri) => Skia.Data.fromBytes(new Uint8Array(readFile(uri)));

module.exports = {
  ...require("@shopify/react-native-skia/lib/commonjs/skia/types"),
  Skia,
};
