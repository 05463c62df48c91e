import { lngScaleAt, METRES_PER_DEGREE, metresBetween } from "@ramen-log/domain/geo/distance";
import clamp from "lodash/clamp";

// An area is its centre and the degrees that it spans: {lat, lng, latSpan, lngSpan}.
export const JAPAN = { lat: 37, lng: 137.3, latSpan: 13, lngSpan: 15 };

// Mercator maps end here.
export const LAST_LATITUDE = 85;
const MARGIN = 1.5;
// No zoom tells pins apart that are closer than this, such as shops in one building.
const ONE_SPOT_METRES = 40;

const boundsOf = (points) => {
  const southWest = { lat: 90, lng: 180 };
  const northEast = { lat: -90, lng: -180 };
  for (const { lat, lng } of points) {
    southWest.lat = Math.min(southWest.lat, lat);
    southWest.lng = Math.min(southWest.lng, lng);
    northEast.lat = Math.max(northEast.lat, lat);
    northEast.lng = Math.max(northEast.lng, lng);
  }
  return [southWest, northEast];
};

// Holds every point with a margin, and is at least `leastMetres` across.
export const areaAround = (points, leastMetres) => {
  if (points.length === 0) return JAPAN;
  const [southWest, northEast] = boundsOf(points);
  const lat = clamp((southWest.lat + northEast.lat) / 2, -LAST_LATITUDE, LAST_LATITUDE);
  const leastLatSpan = leastMetres / METRES_PER_DEGREE;
  const leastLngSpan = leastLatSpan / lngScaleAt(lat);
  return {
    lat,
    lng: (southWest.lng + northEast.lng) / 2,
    latSpan: clamp((northEast.lat - southWest.lat) * MARGIN, leastLatSpan, 2 * LAST_LATITUDE),
    lngSpan: clamp((northEast.lng - southWest.lng) * MARGIN, leastLngSpan, 359),
  };
};

export const isInArea = (point, { lat, lng, latSpan, lngSpan }) => {
  const lngApart = Math.abs(point.lng - lng) % 360;
  return (
    Math.abs(point.lat - lat) <= latSpan / 2 && Math.min(lngApart, 360 - lngApart) <= lngSpan / 2
  );
};

// A tap on a cluster opens its pins' card if they share a spot, and otherwise zooms in on them.
export const openCluster = (pins, { onPressPins, showArea }) => {
  if (metresBetween(...boundsOf(pins)) <= ONE_SPOT_METRES) onPressPins(pins.map(({ id }) => id));
  else showArea(areaAround(pins, ONE_SPOT_METRES));
};
