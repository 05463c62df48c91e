import { AppError } from "@/utils/errors";

export const isHeif = async (blob) => (await blob.slice(4, 8).text()) === "ftyp";

// Most browsers cannot read HEIC. The decoder is large and never gives memory back, so it is
// fetched only for such a photo, and runs in a worker that ends with it.
export const decodeHeif = (blob) => {
  const worker = new Worker(new URL("./heifWorker", self.location.href));
  return new Promise((resolve, reject) => {
    worker.onmessage = ({ data: { bitmap, code } }) =>
      code ? reject(new AppError(code)) : resolve(bitmap);
    worker.onerror = () => reject(new AppError("photo_tools_missing"));
    worker.postMessage(blob);
  }).finally(() => worker.terminate());
};
