import { Skia } from "@shopify/react-native-skia";
import { File } from "expo-file-system";
import { Image } from "expo-image";
import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import { createWorkletRuntime, runOnRuntimeAsync } from "react-native-worklets";

import { isDisplayP3 } from "@/device/colorProfile";
import { requireDiskSpace } from "@/device/diskSpace";
import { paintJpegs } from "@/device/skiaPainter";
import { AppError } from "@/utils/errors";

// The manipulator decodes at full size, which a phone cannot afford past this.
const LARGEST_PLAIN_DECODE = 52_000_000;
const REDUCED_DECODE = { maxWidth: 6400, maxHeight: 6400 };

let painterThread;

export const prepareImaging = () => (painterThread ??= createWorkletRuntime({ name: "photos" }));

const render = async (source, transform = (context) => context) => {
  const context = ImageManipulator.manipulate(source);
  try {
    return await transform(context).renderAsync();
  } finally {
    context.release();
  }
};

const decodeUpright = async (uri, pixels) => {
  if (pixels <= LARGEST_PLAIN_DECODE) return render(uri);
  const reduced = await Image.loadAsync({ uri }, REDUCED_DECODE);
  // That call leaves a copy in expo-image's cache, which would outlive the account.
  await Image.clearDiskCache();
  return render(reduced).finally(() => reduced.release());
};

// Android resizes without averaging, so a large step is taken in halves.
const cropAndShrink = (context, { x, y, width, height }, size) => {
  context.crop({ originX: x, originY: y, width, height });
  for (let part = 2; width / part > size.width * 1.3; part *= 2) {
    context.resize({ width: Math.round(width / part) });
  }
  return context.resize(size);
};

const cutOut = async (upright, { crop, turns, sizes: [{ width, height }] }, format) => {
  requireDiskSpace();
  const size = turns % 2 === 0 ? { width, height } : { width: height, height: width };
  const cut = await render(upright, (context) => cropAndShrink(context, crop, size));
  const { uri } = await cut.saveAsync({ format, compress: 1 }).finally(() => cut.release());
  const file = new File(uri);
  return file.bytes().finally(() => file.delete());
};

// The manipulator orients, crops and resizes; it has no colour operation, so Skia does the rest.
export const openPicture = async (uri, { pixels }) => {
  const upright = await decodeUpright(uri, pixels).catch((cause) => {
    throw new AppError("photo_unreadable", { cause });
  });
  // PNG keeps transparency, but is slow to write.
  const format = /\.(jpe?g|hei[cf])$/i.test(uri) ? SaveFormat.JPEG : SaveFormat.PNG;
  return {
    width: upright.width,
    height: upright.height,
    draw: async (order) => {
      const bytes = await cutOut(upright, order, format);
      const isWide = await isDisplayP3(bytes);
      const data = Skia.Data.fromBytes(bytes);
      return runOnRuntimeAsync(prepareImaging(), paintJpegs, data, isWide, order).finally(() =>
        data.dispose(),
      );
    },
    close: () => upright.release(),
  };
};
