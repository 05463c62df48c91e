import { Buffer } from "node:buffer";

import { JsiSkApi } from "@shopify/react-native-skia/lib/commonjs/skia/web";

// Skia itself, compiled to WebAssembly, behind the same API as on a phone.
const Skia = JsiSkApi(global.CanvasKit);

// A phone's surfaces have no colour space, so a JPEG's profile has no effect there. CanvasKit's
// always have one, so here the profile is hidden from it.
const fromBytes = Skia.Data.fromBytes.bind(Skia.Data);
Skia.Data.fromBytes = (bytes) => {
  const text = Buffer.from(bytes).toString("latin1").replace("ICC_PROFILE", "NOT_PROFILE");
  return fromBytes(new Uint8Array(Buffer.from(text, "latin1")));
};

module.exports = {
  ...require("@shopify/react-native-skia/lib/commonjs/skia/types"),
  Skia,
};
