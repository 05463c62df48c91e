import { PHOTO_RATIO } from "@/constants/sizes";

export const UNZOOMED = { scale: 1, x: 0, y: 0 };
export const MAX_ZOOM = 6;

// The view after growing by `factor` about `focus` and moving by `shift`, both measured from the
// box's centre. The photo is fitted into the box, and is never dragged away from its edges.
export const zoomedView = (view, box, change) => {
  "worklet";
  const { factor = 1, focus = { x: 0, y: 0 }, shift = { x: 0, y: 0 } } = change;
  const scale = Math.min(Math.max(view.scale * factor, 1), MAX_ZOOM);
  const width = Math.min(box.width, box.height * PHOTO_RATIO) * scale;
  const along = (axis, overhang) => {
    const reach = Math.max(overhang / 2, 0);
    const wanted = focus[axis] + ((view[axis] - focus[axis]) * scale) / view.scale + shift[axis];
    return Math.min(Math.max(wanted, -reach), reach);
  };
  return {
    scale,
    x: along("x", width - box.width),
    y: along("y", width / PHOTO_RATIO - box.height),
  };
};
