import { AppError } from "@/utils/errors";

// A task is {signal, onProgress}, both optional. This begins a stage of it, and gives step(done),
// which reports {stage, done, total} or, once the user has cancelled, throws.
export const beginStage = ({ signal, onProgress }, stage, total) => {
  const step = (done) => {
    if (signal?.aborted) throw new AppError("cancelled");
    onProgress?.({ stage, done, total });
  };
  step(0);
  return step;
};

// Calls take(value, index) for each item in turn, while the next few are already being loaded.
export const forEachLoaded = async (items, { load, atOnce }, take) => {
  const loading = items.slice(0, atOnce).map(load);
  for (let index = 0; index < items.length; index++) {
    take(await loading.shift(), index);
    if (index + atOnce < items.length) loading.push(load(items[index + atOnce]));
  }
};

export const wait = (ms) => new Promise((resolve) => setTimeout(resolve, ms));
