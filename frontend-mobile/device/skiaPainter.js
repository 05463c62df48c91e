import { FilterMode, ImageFormat, MipmapMode, Skia } from "@shopify/react-native-skia";

const { JPEG } = ImageFormat;
const FILTER = FilterMode.Linear;
const MIPMAP = MipmapMode.Linear;

// Turns and filters an encoded picture, and gives a JPEG in each size. It runs on its own thread.
export const paintJpegs = (data, { turns, matrix, sizes, quality }) => {
  "worklet";
  const image = Skia.Image.MakeImageFromEncoded(data);
  const whole = Skia.XYWHRect(0, 0, image.width(), image.height());
  const paint = Skia.Paint();
  paint.setColorFilter(Skia.ColorFilter.MakeMatrix(matrix));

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
