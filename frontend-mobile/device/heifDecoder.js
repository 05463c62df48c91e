import loadLibheif from "libheif-js/libheif-wasm/libheif";
import wasmUrl from "libheif-js/libheif-wasm/libheif.wasm";

import { AppError } from "@/utils/errors";

let decoder;

// Most browsers cannot read HEIC, and the decoder is large, so it is fetched at the first such photo.
const loadDecoder = async () => {
  try {
    const wasmBinary = await (await fetch(wasmUrl)).arrayBuffer();
    return new (loadLibheif({ wasmBinary }).HeifDecoder)();
  } catch (cause) {
    throw new AppError("photo_tools_missing", { cause });
  }
};

export const isHeif = async (blob) => (await blob.slice(4, 8).text()) === "ftyp";

export const decodeHeif = async (blob) => {
  decoder ??= await loadDecoder();
  const images = decoder.decode(new Uint8Array(await blob.arrayBuffer()));
  try {
    const image = images.find((each) => each.is_primary()) ?? images[0];
    const blank = new ImageData(image.get_width(), image.get_height());
    return await createImageBitmap(await new Promise((resolve) => image.display(blank, resolve)));
  } finally {
    images.forEach((image) => image.free());
  }
};
