const EARTH_RADIUS_METRES = 6_371_000;
const radians = (degrees) => (degrees * Math.PI) / 180;

export const METRES_PER_DEGREE = radians(EARTH_RADIUS_METRES);

export const hasPosition = (place) => Number.isFinite(place?.lat) && Number.isFinite(place?.lng);

export const metresBetween = (a, b) => {
  const haversine =
    Math.sin(radians(b.lat - a.lat) / 2) ** 2 +
    Math.cos(radians(a.lat)) * Math.cos(radians(b.lat)) * Math.sin(radians(b.lng - a.lng) / 2) ** 2;
  return 2 * EARTH_RADIUS_METRES * Math.asin(Math.min(1, Math.sqrt(haversine)));
};

// How wide a degree of longitude is at this latitude, in degrees of latitude.
export const lngScaleAt = (lat) => Math.cos(radians(lat));

// [south, north, west, east] of the box that holds everything within `metres` of a position.
export const boxAround = ({ lat, lng }, metres) => {
  const latReach = metres / METRES_PER_DEGREE;
  const lngReach = latReach / lngScaleAt(lat);
  return [lat - latReach, lat + latReach, lng - lngReach, lng + lngReach];
};
