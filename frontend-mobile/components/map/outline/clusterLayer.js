import { layerGroup } from "leaflet";
import Supercluster from "supercluster";

import { createClusterMarker, createPinMarker } from "@/components/map/outline/markers";
import { CLUSTER_RADIUS, PIN_HEIGHT } from "@/constants/pinShapes";
import { pinDrawingKeyOf } from "@/utils/pins";

export const NAME_WIDTH = 116;
const NAME_HEIGHT = 20;
const BEYOND_THE_VIEW = 0.2;

const featureOf = (pin) => ({
  type: "Feature",
  geometry: { type: "Point", coordinates: [pin.lng, pin.lat] },
  properties: { pin },
});

// Only the zoom in view is clustered, which is a twentieth of the work of doing them all.
const clustersAt = (features, zoom) =>
  new Supercluster({ minZoom: zoom, maxZoom: zoom, extent: 256, radius: CLUSTER_RADIUS }).load(
    features,
  );

// A name is left out where it would run into a neighbour, or into the neighbour's name.
const hasRoomForName = (spot, spots) =>
  !spots.some(({ pixel }) => {
    const below = pixel.y - spot.pixel.y;
    return (
      pixel !== spot.pixel &&
      Math.abs(pixel.x - spot.pixel.x) < NAME_WIDTH &&
      below > -NAME_HEIGHT &&
      below < PIN_HEIGHT + NAME_HEIGHT
    );
  });

// Keeps markers on `map` for the pins and clusters in view. Gives the function that removes them.
export const showClustered = (map, pins, { clusterLabel, onPressPin, onPressCluster }) => {
  const features = pins.map(featureOf);
  const layer = layerGroup();
  let clusters = null;
  let markers = new Map();

  const spotsInView = () => {
    const zoom = Math.round(map.getZoom());
    if (clusters?.options.maxZoom !== zoom) clusters = clustersAt(features, zoom);
    const view = map.getBounds().pad(BEYOND_THE_VIEW);
    return clusters
      .getClusters([view.getWest(), view.getSouth(), view.getEast(), view.getNorth()], zoom)
      .map(({ geometry: { coordinates }, properties }) => {
        const point = { lat: coordinates[1], lng: coordinates[0] };
        return { ...properties, point, pixel: map.project(point) };
      });
  };

  const drawingOf = (spot, spots) => {
    const { pin, point, cluster_id: id, point_count: count } = spot;
    if (pin) {
      const options = { showsName: hasRoomForName(spot, spots), onPress: () => onPressPin(pin) };
      return [`${pinDrawingKeyOf(pin)} ${options.showsName}`, () => createPinMarker(pin, options)];
    }
    const source = clusters;
    const options = {
      label: clusterLabel.replace("#", count),
      onPress: () =>
        onPressCluster(source.getLeaves(id, Infinity).map(({ properties }) => properties.pin)),
    };
    return [`${point.lat} ${point.lng} ${count}`, () => createClusterMarker(point, count, options)];
  };

  // Markers that stay in view are kept, and with them the keyboard's focus.
  const redraw = () => {
    const spots = spotsInView();
    const before = markers;
    markers = new Map();
    for (const [key, create] of spots.map((spot) => drawingOf(spot, spots))) {
      markers.set(key, before.get(key) ?? create().addTo(layer));
    }
    before.forEach((marker, key) => markers.has(key) || layer.removeLayer(marker));
  };

  // A layer is added only once the map has a view.
  layer.on("add", redraw).addTo(map);
  map.on("moveend", redraw);
  return () => {
    map.off("moveend", redraw);
    layer.remove();
  };
};
