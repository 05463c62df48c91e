import { expose, proxy, wrap } from "comlink";

import { encodeWhole, paintJpegs, turnedUpright } from "@/device/canvasPainter";
import { replyOf } from "@/device/workerCalls";

const ORIGINAL_QUALITY = 0.95;

// Most browsers cannot read HEIC. The decoder is large and never gives memory back, so it is
// loaded only for such a photo, and runs in a worker that ends with it.
const decodeHeif = (blob) => {
  const worker = new Worker(new URL("./heifWorker", self.location.href));
  return replyOf(worker, wrap(worker)(blob)).finally(() => worker.terminate());
};

// The browser turns the picture upright and converts its colours as it decodes.
const decode = (blob) =>
  createImageBitmap(blob).catch(async (error) => {
    if ((await blob.slice(4, 8).text()) === "ftyp") return decodeHeif(blob);
    throw error;
  });

expose({
  encodeFrame: (frame) =>
    encodeWhole(
      frame,
      { width: frame.displayWidth, height: frame.displayHeight },
      ORIGINAL_QUALITY,
    ).finally(() => frame.close()),
  open: async ({ blob, orientation }) => {
    const bitmap = turnedUpright(await decode(blob), orientation);
    return proxy({
      size: { width: bitmap.width, height: bitmap.height },
      draw: (order) => paintJpegs(bitmap, order),
      close: () => bitmap.close(),
    });
  },
});
