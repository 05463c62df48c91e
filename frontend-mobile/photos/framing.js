import { PHOTO_SIZES } from "@ramen-log/domain/records/photoSizes";

// `turns` counts clockwise quarter turns. `pan` slides the 4:3 frame over the turned picture,
// from 0 (left or top) to 1 (right or bottom).
export const CENTRED = { turns: 0, pan: 0.5 };

export const turnedSize = ({ width, height }, turns) =>
  turns % 2 === 0 ? { width, height } : { width: height, height: width };

export const scaledSize = ({ width, height }, scale) => ({
  width: Math.max(1, Math.round(width * scale)),
  height: Math.max(1, Math.round(height * scale)),
});

// The largest 4:3 frame, in the turned picture's coordinates.
export const frameOf = (picture, { turns, pan }) => {
  const { width, height } = turnedSize(picture, turns);
  const { photo } = PHOTO_SIZES;
  const frame = scaledSize(photo, Math.min(width / photo.width, height / photo.height));
  return {
    x: Math.round((width - frame.width) * pan),
    y: Math.round((height - frame.height) * pan),
    ...frame,
  };
};

// The same frame in the upright picture's coordinates: cutting first leaves less to turn.
export const cropOf = (picture, framing) => {
  let crop = frameOf(picture, framing);
  for (let turns = framing.turns; turns > 0; turns -= 1) {
    const { x, y, width, height } = crop;
    crop = { x: y, y: turnedSize(picture, turns).width - x - width, width: height, height: width };
  }
  return crop;
};

// How far the frame can slide over the turned picture, and along which axis.
export const slackOf = (picture, turns) => {
  const { x, y } = frameOf(picture, { turns, pan: 1 });
  return y > 0 ? { axis: "y", length: y } : { axis: "x", length: x };
};
