// Asking for frequent reads keeps the canvas in memory, away from a slow or missing GPU.
const contextOf = ({ width, height }) => {
  const context = new OffscreenCanvas(width, height).getContext("2d", { willReadFrequently: true });
  context.imageSmoothingQuality = "high";
  return context;
};

// A canvas holds its memory until it is collected, unless it is shrunk.
const takeJpeg = async ({ canvas }, quality) => {
  const blob = await canvas.convertToBlob({ type: "image/jpeg", quality });
  canvas.width = 0;
  return blob;
};

const applyMatrix = (context, m) => {
  const image = context.getImageData(0, 0, context.canvas.width, context.canvas.height);
  const { data } = image;
  for (let at = 0; at < data.length; at += 4) {
    const [red, green, blue] = [data[at], data[at + 1], data[at + 2]];
    data[at] = m[0] * red + m[1] * green + m[2] * blue + m[4] * 255;
    data[at + 1] = m[5] * red + m[6] * green + m[7] * blue + m[9] * 255;
    data[at + 2] = m[10] * red + m[11] * green + m[12] * blue + m[14] * 255;
  }
  context.putImageData(image, 0, 0);
};

const copyOf = (picture, size) => {
  const context = contextOf(size);
  context.drawImage(picture, 0, 0, size.width, size.height);
  return context;
};

export const encodeWhole = (picture, size, quality) => takeJpeg(copyOf(picture, size), quality);

// In these units the canvas is a square of side 2 around the origin, however it is turned.
const drawTransformed = (context, bitmap, crop, transform) => {
  const [x, y] = [context.canvas.width / 2, context.canvas.height / 2];
  context.setTransform(new DOMMatrix([x, 0, 0, y, x, y]).multiply(transform));
  context.drawImage(bitmap, crop.x, crop.y, crop.width, crop.height, -1, -1, 2, 2);
};

// The flip or turn that each EXIF orientation asks for.
const UPRIGHT_TRANSFORMS = {
  2: [-1, 0, 0, 1],
  3: [-1, 0, 0, -1],
  4: [1, 0, 0, -1],
  5: [0, 1, 1, 0],
  6: [0, 1, -1, 0],
  7: [0, -1, -1, 0],
  8: [0, -1, 1, 0],
};

export const turnedUpright = (bitmap, orientation) => {
  const transform = UPRIGHT_TRANSFORMS[orientation];
  if (!transform) return bitmap;
  const { width, height } = bitmap;
  const context = contextOf(transform[0] === 0 ? { width: height, height: width } : bitmap);
  const whole = { x: 0, y: 0, width, height };
  drawTransformed(context, bitmap, whole, new DOMMatrix([...transform, 0, 0]));
  bitmap.close();
  return context.canvas.transferToImageBitmap();
};

// Crops, turns and filters a bitmap, and gives a JPEG in each size. The largest size comes first.
export const paintJpegs = (bitmap, { crop, turns, matrix, sizes, quality }) => {
  const [{ width, height }, ...smaller] = sizes;
  const context = contextOf({ width, height });
  drawTransformed(context, bitmap, crop, new DOMMatrix().rotate(turns * 90));
  applyMatrix(context, matrix);
  context.globalCompositeOperation = "destination-over";
  context.fillStyle = "white";
  context.fillRect(-1, -1, 2, 2);

  return Promise.all(
    [context, ...smaller.map((size) => copyOf(context.canvas, size))].map(
      async (drawn) => new Uint8Array(await (await takeJpeg(drawn, quality)).arrayBuffer()),
    ),
  );
};
