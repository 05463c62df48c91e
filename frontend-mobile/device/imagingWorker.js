import { encodeWhole, paintJpegs } from "@/device/canvasPainter";
import { decodeHeif, isHeif } from "@/device/heifDecoder.web";
import { AppError } from "@/utils/errors";

const ORIGINAL_QUALITY = 0.95;
const bitmaps = new Map();

// The browser turns the picture upright and converts its colours as it decodes.
const decode = (blob) =>
  createImageBitmap(blob).catch(async (error) => {
    if (await isHeif(blob)) return decodeHeif(blob);
    throw error;
  });

const ACTIONS = {
  encodeFrame: ({ frame }) =>
    encodeWhole(
      frame,
      { width: frame.displayWidth, height: frame.displayHeight },
      ORIGINAL_QUALITY,
    ).finally(() => frame.close()),
  open: async ({ id, blob }) => {
    const bitmap = await decode(blob);
    bitmaps.set(id, bitmap);
    return { width: bitmap.width, height: bitmap.height };
  },
  draw: ({ id, order }) => paintJpegs(bitmaps.get(id), order),
  close: ({ id }) => {
    bitmaps.get(id).close();
    bitmaps.delete(id);
  },
};

self.onmessage = async ({ data, ports: [reply] }) => {
  try {
    reply.postMessage({ result: await ACTIONS[data.action](data) });
  } catch (error) {
    reply.postMessage({ code: error instanceof AppError ? error.code : "photo_unreadable" });
  }
};
