import { expose, transfer } from "comlink";
import loadLibheif from "libheif-js/libheif-wasm/libheif";
import wasmUrl from "libheif-js/libheif-wasm/libheif.wasm";

import { isDisplayP3 } from "@/device/colorProfile";
import { AppError } from "@/utils/errors";

const loadDecoder = async () => {
  try {
    const wasmBinary = await (await fetch(wasmUrl)).arrayBuffer();
    return new (loadLibheif({ wasmBinary }).HeifDecoder)();
  } catch (cause) {
    throw new AppError("photo_tools_missing", { cause });
  }
};

expose(async (blob) => {
  const bytes = new Uint8Array(await blob.arrayBuffer());
  const images = (await loadDecoder()).decode(bytes);
  const image = images.find((each) => each.is_primary()) ?? images[0];
  // libheif converts no colours. Once the pixels are labelled, a canvas does as it draws them.
  const colorSpace = (await isDisplayP3(bytes)) ? "display-p3" : "srgb";
  const blank = new ImageData(image.get_width(), image.get_height(), { colorSpace });
  const bitmap = await createImageBitmap(await new Promise((done) => image.display(blank, done)));
  return transfer(bitmap, [bitmap]);
});
