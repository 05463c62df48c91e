"use dom";

import { control, map as createMap } from "leaflet";
import { useEffect, useEffectEvent, useRef } from "react";

import { showClustered } from "@/components/map/outline/clusterLayer";
import { createGroundLayer } from "@/components/map/outline/groundLayer";
import { mapStylesFor } from "@/components/map/outline/mapStyles";
import { createHereMarker, createPinMarker } from "@/components/map/outline/markers";
import { MAP_COLORS } from "@/constants/mapColors";
import { areaAround, LAST_LATITUDE, openCluster } from "@/utils/mapAreas";

// With no streets to go by, it opens wide enough to show a coast or a town.
const LEAST_METRES = { shop: 12_000, street: 2500, town: 22_000 };
const WORLD = [
  [-LAST_LATITUDE, -180],
  [LAST_LATITUDE, 180],
];

const boundsOf = ({ lat, lng, latSpan, lngSpan }) => [
  [lat - latSpan / 2, lng - lngSpan / 2],
  [lat + latSpan / 2, lng + lngSpan / 2],
];

const areaOf = (bounds) => ({
  ...bounds.getCenter(),
  latSpan: bounds.getNorth() - bounds.getSouth(),
  lngSpan: bounds.getEast() - bounds.getWest(),
});

const openMap = (element, { isMovable, zoomIn, zoomOut }) => {
  const map = createMap(element, {
    minZoom: 1,
    maxZoom: 19,
    maxBounds: WORLD,
    attributionControl: false,
    zoomControl: false,
    fadeAnimation: false,
    trackResize: false,
    boxZoom: false,
    dragging: isMovable,
    keyboard: isMovable,
    touchZoom: isMovable,
  });
  control.scale({ imperial: false, maxWidth: 90 }).addTo(map);
  if (isMovable) {
    control
      .zoom({ position: "bottomright", zoomInTitle: zoomIn, zoomOutTitle: zoomOut })
      .addTo(map);
  }
  return map;
};

// On phones this runs in a web view: props arrive as JSON, and callbacks go back as messages.
export default function OutlineMap(props) {
  const { pins, focus, moveCount, scale, here, isDark, words, onPressPins, onPick, onMove } = props;
  const element = useRef(null);
  const map = useRef(null);
  const palette = MAP_COLORS[isDark ? "dark" : "light"];
  const canBrowse = Boolean(onPressPins);
  const canPick = Boolean(onPick);
  const { language, zoomIn, zoomOut, cluster: clusterLabel, here: hereLabel } = words;
  const { lat, lng, latSpan, lngSpan } = areaAround(focus, LEAST_METRES[scale]);

  const pressPins = useEffectEvent((ids) => onPressPins(ids));
  const pick = useEffectEvent((latLng) => onPick?.({ ...latLng.wrap() }));
  const reportMove = useEffectEvent(() => onMove?.(areaOf(map.current.getBounds())));
  const open = useEffectEvent(() =>
    openMap(element.current, { isMovable: canBrowse || canPick, zoomIn, zoomOut }),
  );

  useEffect(() => {
    const opened = open()
      .on("click", ({ latlng }) => pick(latlng))
      .on("moveend", () => reportMove());
    map.current = opened;
    return () => opened.remove();
  }, []);

  // A hidden map has no size, so its move waits until it is shown.
  useEffect(() => {
    const bounds = boundsOf({ lat, lng, latSpan, lngSpan });
    let hasMoved = false;
    const resizes = new ResizeObserver(([{ contentRect }]) => {
      if (contentRect.width === 0 || contentRect.height === 0) return;
      map.current.invalidateSize();
      if (!hasMoved) map.current.fitBounds(bounds, { animate: false });
      hasMoved = true;
    });
    resizes.observe(element.current);
    return () => resizes.disconnect();
  }, [lat, lng, latSpan, lngSpan, moveCount]);

  useEffect(() => {
    if (!here) return undefined;
    const marker = createHereMarker(here, hereLabel).addTo(map.current);
    return () => marker.remove();
  }, [here, hereLabel]);

  useEffect(() => {
    const ground = createGroundLayer(palette, language).addTo(map.current);
    return () => ground.remove();
  }, [palette, language]);

  useEffect(() => {
    if (!canBrowse) return undefined;
    const showArea = (area) => map.current.fitBounds(boundsOf(area));
    return showClustered(map.current, pins, {
      palette,
      clusterLabel,
      onPressPin: ({ id }) => pressPins([id]),
      onPressCluster: (held) =>
        openCluster(held, { onPressPins: (ids) => pressPins(ids), showArea }),
    });
  }, [pins, canBrowse, palette, clusterLabel]);

  useEffect(() => {
    if (canBrowse || pins.length === 0) return undefined;
    const marker = createPinMarker(pins[0], { draggable: canPick }).addTo(map.current);
    marker.on("dragend", () => pick(marker.getLatLng()));
    return () => marker.remove();
  }, [pins, canBrowse, canPick]);

  return (
    <>
      <style>{mapStylesFor(palette)}</style>
      <div ref={element} role="group" aria-label={words.map} lang={language} data-testid="map" />
    </>
  );
}
