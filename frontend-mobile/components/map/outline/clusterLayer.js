import { layerGroup } from "leaflet";
import Supercluster from "supercluster";

import { createClusterMarker, createPinMarker } from "@/components/map/outline/markers";
import { spotsWithRoomForName } from "@/components/map/outline/pinNames";
import { CLUSTER_RADIUS, kindsOf } from "@/constants/pinShapes";
import { countBowlsIn, pinDrawingKeyOf } from "@/utils/pins";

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

// Keeps markers on `map` for the pins and clusters in view. Gives the function that removes them.
export const showClustered = (map, pins, { palette, clusterLabel, onPressPin, onPressCluster }) => {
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

  const drawingOf = (spot, showsName) => {
    const { pin, point, cluster_id: id } = spot;
    if (pin) {
      const options = { showsName, onPress: () => onPressPin(pin) };
      return [`${pinDrawingKeyOf(pin)} ${showsName}`, () => createPinMarker(pin, options)];
    }
    const held = clusters.getLeaves(id, Infinity).map(({ properties }) => properties.pin);
    const count = countBowlsIn(held);
    const options = {
      label: clusterLabel.replace("#", count),
      kinds: kindsOf(held),
      palette,
      onPress: () => onPressCluster(held),
    };
    return [`${point.lat} ${point.lng} ${count}`, () => createClusterMarker(point, count, options)];
  };

  // Markers that stay in view are kept, and with them the keyboard's focus.
  const redraw = () => {
    const spots = spotsInView();
    const named = spotsWithRoomForName(spots);
    const before = markers;
    markers = new Map();
    for (const [key, create] of spots.map((spot) => drawingOf(spot, named.has(spot)))) {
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
