import { useEffect, useMemo, useRef, useState } from "react";
import { StyleSheet } from "react-native";
import ClusteredMap from "react-native-map-clustering";
import { PROVIDER_GOOGLE } from "react-native-maps";

import { ClusterMarker, PinMarker } from "@/components/map/google/markers";
import { MAP_COLORS } from "@/constants/mapColors";
import { CLUSTER_RADIUS, kindsOf } from "@/constants/pinShapes";
import { areaAround, openCluster } from "@/utils/mapAreas";
import { countBowlsIn, pinDrawingKeyOf } from "@/utils/pins";

const LEAST_METRES = { shop: 400, street: 400, town: 5000 };

const coordinateOf = ({ lat, lng }) => ({ latitude: lat, longitude: lng });
const pointOf = ({ nativeEvent: { coordinate } }) => ({
  lat: coordinate.latitude,
  lng: coordinate.longitude,
});
const regionOf = (area) => ({
  ...coordinateOf(area),
  latitudeDelta: area.latSpan,
  longitudeDelta: area.lngSpan,
});
const areaOf = (region) => ({
  lat: region.latitude,
  lng: region.longitude,
  latSpan: region.latitudeDelta,
  lngSpan: region.longitudeDelta,
});

const pinsOf = (leaves) => leaves.map(({ properties }) => properties.pin);

// When pins change as a move ends, the library can draw a cluster of its previous index once more.
const pinsInCluster = (clusters, id) => {
  try {
    return pinsOf(clusters.getLeaves(id, Infinity));
  } catch {
    return [];
  }
};

export default function GoogleMap({
  pins,
  focus,
  moveCount,
  scale,
  here,
  isDark,
  words,
  ...handlers
}) {
  const { onPressPins, onPick, onMove } = handlers;
  const map = useRef(null);
  const clusters = useRef(null);
  const [isReady, setIsReady] = useState(false);
  const isMovable = Boolean(onPressPins ?? onPick);
  const scheme = isDark ? "dark" : "light";
  const { lat, lng, latSpan, lngSpan } = areaAround(focus, LEAST_METRES[scale]);
  const region = useMemo(
    () => regionOf({ lat, lng, latSpan, lngSpan }),
    [lat, lng, latSpan, lngSpan],
  );

  // A move that is asked for before the native map is ready is dropped.
  useEffect(() => {
    if (isReady) map.current.animateToRegion(region);
  }, [isReady, region, moveCount]);

  // Only those in view and outside any cluster are mounted. New elements rebuild the clusters.
  const markers = useMemo(
    () =>
      pins.map((pin) => (
        <PinMarker
          key={pinDrawingKeyOf(pin)}
          pin={pin}
          palette={MAP_COLORS[scheme]}
          coordinate={coordinateOf(pin)}
          onPress={onPressPins && (() => onPressPins([pin.id]))}
          onDragEnd={onPick && ((event) => onPick(pointOf(event)))}
        />
      )),
    [pins, scheme, onPressPins, onPick],
  );

  const handleClusterPress = (_cluster, leaves) =>
    openCluster(pinsOf(leaves), {
      onPressPins,
      showArea: (area) => map.current.animateToRegion(regionOf(area)),
    });

  const renderCluster = ({ id, geometry: { coordinates }, onPress }) => {
    const held = pinsInCluster(clusters.current, id);
    if (held.length === 0) return null;
    const [kinds, count] = [kindsOf(held), countBowlsIn(held)];
    return (
      <ClusterMarker
        key={`${coordinates} ${count} ${kinds}`}
        coordinate={{ latitude: coordinates[1], longitude: coordinates[0] }}
        count={count}
        kinds={kinds}
        label={words.cluster.replace("#", count)}
        palette={MAP_COLORS[scheme]}
        onPress={onPress}
      />
    );
  };

  return (
    <ClusteredMap
      // Android reads the colour scheme only when the map is made.
      key={scheme}
      ref={map}
      provider={PROVIDER_GOOGLE}
      style={StyleSheet.absoluteFill}
      initialRegion={region}
      userInterfaceStyle={scheme}
      scrollEnabled={isMovable}
      zoomEnabled={isMovable}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      // Asking for the dot would make iOS prompt for location, so it waits for a position.
      showsUserLocation={Boolean(here)}
      showsMyLocationButton={false}
      onRegionChangeComplete={(shown) => onMove?.(areaOf(shown))}
      onMapReady={() => setIsReady(true)}
      onPress={onPick && ((event) => onPick(pointOf(event)))}
      onPoiClick={onPick && ((event) => onPick(pointOf(event)))}
      clusteringEnabled={Boolean(onPressPins)}
      superClusterRef={clusters}
      radius={CLUSTER_RADIUS}
      spiralEnabled={false}
      animationEnabled={false}
      preserveClusterPressBehavior
      onClusterPress={handleClusterPress}
      renderCluster={renderCluster}
    >
      {markers}
    </ClusteredMap>
  );
}
