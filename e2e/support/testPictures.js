import sharp from "sharp";

const COLORS = {
  red: [190, 60, 50],
  green: [70, 160, 80],
  blue: [60, 80, 180],
  yellow: [200, 180, 70],
  white: [255, 255, 255],
};

// Top left, top right, bottom left, bottom right.
export const UPRIGHT = ["red", "green", "blue", "yellow"];

// What a camera would have stored, for the picture to be upright under each EXIF orientation.
const STORED_AS = {
  1: (image) => image,
  2: (image) => image.flop(),
  3: (image) => image.rotate(180),
  4: (image) => image.flip(),
  5: (image) => image.flop().rotate(270),
  6: (image) => image.rotate(270),
  7: (image) => image.flop().rotate(90),
  8: (image) => image.rotate(90),
};

export const ORIENTATIONS = Object.keys(STORED_AS).map(Number);

// Four coloured quarters with a white disc in the middle, a third of the shorter side across.
export const quartersPicture = async ({
  width = 800,
  height = 600,
  orientation = 1,
  exif = {},
  format = "jpeg",
  icc = "srgb",
} = {}) => {
  const quarters = UPRIGHT.map(
    (name, index) =>
      `<rect x="${(index % 2) * 50}%" y="${index < 2 ? 0 : 50}%" width="50%" height="50%" fill="rgb(${COLORS[name]})"/>`,
  );
  const disc = `<circle cx="50%" cy="50%" r="${Math.min(width, height) / 6}" fill="white"/>`;
  const svg = `<svg width="${width}" height="${height}">${quarters.join("")}${disc}</svg>`;
  const stored = await STORED_AS[orientation](sharp(Buffer.from(svg)))
    .png()
    .toBuffer();
  return sharp(stored)
    .withMetadata({ orientation, icc })
    .withExifMerge(exif)
    .toFormat(format)
    .toBuffer();
};

// Red on the left, and wholly transparent on the right.
export const halfClearPicture = () =>
  sharp(
    Buffer.from(
      `<svg width="800" height="600"><rect width="50%" height="100%" fill="rgb(${COLORS.red})"/></svg>`,
    ),
  )
    .png()
    .toBuffer();

// EXIF for a time such as "2022:03:05 12:10:00", and a place in whole degrees north and east.
export const exifOf = ({ taken, offset, lat, lng }) => ({
  IFD2: {
    ...(taken && { DateTimeOriginal: taken }),
    ...(offset && { OffsetTimeOriginal: offset }),
  },
  ...(lat !== undefined && {
    IFD3: {
      GPSLatitudeRef: lat < 0 ? "S" : "N",
      GPSLatitude: `${Math.abs(lat)}/1 0/1 0/1`,
      GPSLongitudeRef: lng < 0 ? "W" : "E",
      GPSLongitude: `${Math.abs(lng)}/1 0/1 0/1`,
    },
  }),
});

const nameOf = (pixel) =>
  Object.keys(COLORS).find((name) =>
    COLORS[name].every((value, channel) => Math.abs(value - pixel[channel]) < 24),
  ) ?? `rgb(${[...pixel]})`;

export const formatOf = async (jpeg) => {
  const { format, width, height, exif, xmp } = await sharp(jpeg).metadata();
  return { format, width, height, hasMetadata: Boolean(exif || xmp) };
};

export const SAVED_FORMATS = {
  photo: { format: "jpeg", width: 1600, height: 1200, hasMetadata: false },
  thumbnail: { format: "jpeg", width: 400, height: 300, hasMetadata: false },
};

// The colours near the corners, in the order of UPRIGHT, and whether the disc is still round.
export const layoutOf = async (jpeg) => {
  const data = await sharp(jpeg).resize(200, 150).raw().toBuffer();
  const colorAt = (x, y) => nameOf(data.subarray((y * 200 + x) * 3, (y * 200 + x + 1) * 3));
  const whiteAlong = (length, at) =>
    Array.from({ length }, (_, step) => at(step)).filter((name) => name === "white").length;
  const across = whiteAlong(200, (x) => colorAt(x, 75));
  const down = whiteAlong(150, (y) => colorAt(100, y));
  return {
    corners: [colorAt(10, 10), colorAt(190, 10), colorAt(10, 140), colorAt(190, 140)],
    isRound: across > 0 && Math.abs(across - down) <= 2,
  };
};

// How far the quarters' colours are from those drawn, at worst, out of 255.
export const colorErrorOf = async (jpeg) => {
  const data = await sharp(jpeg).resize(20, 20, { fit: "fill" }).raw().toBuffer();
  const errors = UPRIGHT.flatMap((name, index) => {
    const at = ((index < 2 ? 3 : 16) * 20 + (index % 2 === 0 ? 3 : 16)) * 3;
    return COLORS[name].map((value, channel) => Math.abs(value - data[at + channel]));
  });
  return Math.max(...errors);
};

// Averages over the picture, each from 0 to 255.
const toneOf = async (jpeg) => {
  const data = await sharp(jpeg).resize(80, 60).toColourspace("srgb").raw().toBuffer();
  const tone = { warmth: 0, chroma: 0, light: 0 };
  const count = data.length / 3;
  for (let at = 0; at < data.length; at += 3) {
    const [red, green, blue] = data.subarray(at, at + 3);
    tone.warmth += (red - blue) / count;
    tone.chroma += (Math.max(red, green, blue) - Math.min(red, green, blue)) / count;
    tone.light += (red + green + blue) / 3 / count;
  }
  return tone;
};

const LIVES_UP_TO = {
  none: (tone, plain) => Object.keys(tone).every((key) => Math.abs(tone[key] - plain[key]) < 4),
  warm: (tone, plain) => tone.warmth > plain.warmth + 12,
  rich: (tone, plain) => tone.chroma > plain.chroma * 1.2 && tone.light < plain.light + 4,
  bright: (tone, plain) => tone.light > plain.light + 12,
  mono: (tone) => tone.chroma < 1,
};

export const looksLike = async (filter, jpeg, plainJpeg) =>
  LIVES_UP_TO[filter](await toneOf(jpeg), await toneOf(plainJpeg));
