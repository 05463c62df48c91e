import sharp from "sharp";

import { PHOTO_SIZES } from "@ramen-log/domain/records/photoSizes";

const plainJpeg = (size) =>
  sharp({ create: { ...size, channels: 3, background: "#b5651d" } })
    .jpeg()
    .toBuffer();

const JPEGS = {
  photo: await plainJpeg(PHOTO_SIZES.photo),
  thumbnail: await plainJpeg(PHOTO_SIZES.thumbnail),
};

// A real JPEG that differs for each key, by a comment segment.
export const jpegFor = (key, kind) => {
  const comment = Buffer.concat([Buffer.from([0xff, 0xfe, 0, key.length + 2]), Buffer.from(key)]);
  return new Uint8Array(
    Buffer.concat([JPEGS[kind].subarray(0, 2), comment, JPEGS[kind].subarray(2)]),
  );
};

export const createMemoryFolder = () => {
  const files = new Map();
  return {
    write: async (name, bytes) => void files.set(name, bytes),
    has: async (name) => files.has(name),
    read: async (name) => files.get(name),
    formPart: async (name) => new File([files.get(name)], name, { type: "image/jpeg" }),
    remove: async (name) => void files.delete(name),
    names: async () => [...files.keys()],
  };
};

// Timers that go off only when a test says so. The offset is how wrong the clock is.
export const createClock = (firstOffsetMs) => {
  const timers = new Set();
  let offsetMs = firstOffsetMs;
  return {
    now: () => Date.now() + offsetMs,
    setOffset: (ms) => (offsetMs = ms),
    setTimeout: (callback, delayMs) => {
      const timer = { callback, delayMs };
      timers.add(timer);
      return timer;
    },
    clearTimeout: (timer) => timers.delete(timer),
    delays: () => [...timers].map(({ delayMs }) => delayMs),
    ring: () => {
      const due = [...timers];
      timers.clear();
      due.forEach(({ callback }) => callback());
    },
  };
};
