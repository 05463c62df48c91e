import { releaseProxy, transfer, wrap } from "comlink";

import { replyOf } from "@/device/workerCalls";

const WEBP_FLAGS_AT = 20;
const HAS_EXIF = 0x08;

let worker;
let imaging;

// Started early, because its script cannot be fetched once the server is out of reach.
export const prepareImaging = () => {
  if (worker) return worker;
  worker = new Worker(new URL("./imagingWorker", window.location.href));
  worker.onerror = () => (worker = null);
  imaging = wrap(worker);
  return worker;
};

export const encodeFrame = (frame) =>
  replyOf(prepareImaging(), imaging.encodeFrame(transfer(frame, [frame])));

// Chromium does not turn a WebP upright. Its EXIF is hidden from any browser that would, and the
// worker turns it.
const withOrientationApart = async (blob, orientation) => {
  if (!orientation || (await blob.slice(8, 16).text()) !== "WEBPVP8X") return { blob };
  const bytes = new Uint8Array(await blob.arrayBuffer());
  bytes[WEBP_FLAGS_AT] &= ~HAS_EXIF;
  return { blob: new Blob([bytes]), orientation };
};

export const openPicture = async (blob, { orientation }) => {
  const source = await withOrientationApart(blob, orientation);
  const picture = await replyOf(prepareImaging(), imaging.open(source));
  return {
    ...(await picture.size),
    draw: (order) => replyOf(prepareImaging(), picture.draw(order)),
    close: () => picture.close().then(() => picture[releaseProxy]()),
  };
};
