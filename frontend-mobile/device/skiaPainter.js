import { FilterMode, ImageFormat, MipmapMode, Skia } from "@shopify/react-native-skia";

const { JPEG } = ImageFormat;
const FILTER = FilterMode.Linear;
const MIPMAP = MipmapMode.Linear;

// In linear light.
const DISPLAY_P3_TO_SRGB = [
  [1.2249, -0.2249, 0, 0, 0],
  [-0.0421, 1.0421, 0, 0, 0],
  [-0.0196, -0.0786, 1.0983, 0, 0],
  [0, 0, 0, 1, 0],
].flat();

// Turns and filters an encoded picture, and gives a JPEG in each size. It runs on its own thread.
export const paintJpegs = (data, isDisplayP3, { turns, matrix, sizes, quality }) => {
  "worklet";
  const image = Skia.Image.MakeImageFromEncoded(data);
  const whole = Skia.XYWHRect(0, 0, image.width(), image.height());
  const paint = Skia.Paint();
  const { ColorFilter } = Skia;
  // A phone's surface has no colour space, so Skia draws a wide-gamut picture unconverted.
  const toSrgb = [
    ColorFilter.MakeSRGBToLinearGamma(),
    ColorFilter.MakeMatrix(DISPLAY_P3_TO_SRGB),
    ColorFilter.MakeLinearToSRGBGamma(),
  ];
  const steps = [...(isDisplayP3 ? toSrgb : []), ColorFilter.MakeMatrix(matrix)];
  paint.setColorFilter(steps.reduce((before, step) => ColorFilter.MakeCompose(step, before)));

  const jpegs = sizes.map(({ width, height }) => {
    const surface = Skia.Surface.Make(width, height);
    const canvas = surface.getCanvas();
    canvas.clear(Skia.Color("white"));
    // In these units the surface is a square of side 2 around the origin, however it is turned.
    canvas.translate(width / 2, height / 2);
    canvas.scale(width / 2, height / 2);
    canvas.rotate(turns * 90, 0, 0);
    canvas.drawImageRectOptions(image, whole, Skia.XYWHRect(-1, -1, 2, 2), FILTER, MIPMAP, paint);
    const snapshot = surface.makeImageSnapshot();
    const jpeg = snapshot.encodeToBytes(JPEG, quality * 100);
    snapshot.dispose();
    surface.dispose();
    return jpeg;
  });
  image.dispose();
  return jpegs;
};
