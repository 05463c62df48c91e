import { Platform } from "react-native";

import { readFile, writeCacheFile } from "./cacheFiles";

export const SaveFormat = { JPEG: "jpeg", PNG: "png", WEBP: "webp" };

const fromPixels = ({ data, info }) => host.sharp(data, { raw: info });
const toPixels = (image) => image.raw().toBuffer({ resolveWithObject: true });

const createImage = (pixels) => ({
  pixels,
  width: pixels.info.width,
  height: pixels.info.height,
  release() {},
  async saveAsync({ format = "jpeg", compress = 1, base64 } = {}) {
    const options = format === "png" ? {} : { quality: Math.round(compress * 100) };
    const image = fromPixels(pixels).toFormat(format, options);
    // An iPhone draws in its screen's wide gamut, and says so in the file.
    if (Platform.OS === "ios" && format === "jpeg") image.withIccProfile("p3");
    const bytes = await image.toBuffer();
    const { width, height } = this;
    const uri = writeCacheFile("ImageManipulator", bytes, format);
    return { uri, width, height, base64: base64 ? bytes.toString("base64") : undefined };
  },
});

// Like the phones' decoders, it turns the picture upright as it loads.
const load = async (source) =>
  source.pixels ?? toPixels(host.sharp(readFile(source)).autoOrient().toColourspace("srgb"));

const manipulate = (source) => {
  let pixels = load(source);
  const apply = (step) => {
    pixels = pixels.then((before) => toPixels(step(fromPixels(before))));
    return context;
  };
  const context = {
    crop: ({ originX: left, originY: top, width, height }) =>
      apply((image) => image.extract({ left, top, width, height })),
    resize: ({ width, height }) =>
      apply((image) => image.resize(width, height, width && height && { fit: "fill" })),
    rotate: (degrees) => apply((image) => image.rotate(degrees)),
    renderAsync: async () => createImage(await pixels),
    release() {},
  };
  return context;
};

export const ImageManipulator = { manipulate };
