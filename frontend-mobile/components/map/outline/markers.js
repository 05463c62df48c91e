import { divIcon, DomUtil, marker } from "leaflet";

import { CLUSTER_SIZE, clusterSvgOf, PIN_HEIGHT, PIN_WIDTH, pinSvgOf } from "@/constants/pinShapes";
import { pinLabelOf } from "@/utils/pins";

const PRESS_KEYS = ["Enter", " "];
const HERE_SIZE = 18;

// What people typed goes in as text, never as HTML.
const addText = (parent, className, text) => {
  DomUtil.create("span", className, parent).textContent = text;
};

const createMarker = (point, icon, { testID, label, onPress, draggable = false }) => {
  const isControl = Boolean(onPress) || draggable;
  const options = { icon: divIcon(icon), interactive: isControl, keyboard: isControl, draggable };
  const created = marker(point, options).on("add", () => {
    created.getElement().dataset.testid = testID;
    if (isControl) created.getElement().setAttribute("aria-label", label);
  });
  if (!onPress) return created;
  return created.on("click keypress", ({ type, originalEvent }) => {
    if (type === "click" || PRESS_KEYS.includes(originalEvent.key)) onPress();
  });
};

export const createPinMarker = (pin, { showsName, ...options }) => {
  const html = DomUtil.create("div");
  html.innerHTML = pinSvgOf(pin.kind);
  if (pin.count > 1) addText(html, "pin-count", pin.count);
  if (showsName) addText(html, "pin-name", pin.shopName);
  const icon = {
    html,
    className: "pin",
    iconSize: [PIN_WIDTH, PIN_HEIGHT],
    iconAnchor: [PIN_WIDTH / 2, PIN_HEIGHT],
  };
  return createMarker(pin, icon, { testID: `pin-${pin.kind}`, label: pinLabelOf(pin), ...options });
};

export const createClusterMarker = (point, count, { kinds, palette, ...options }) => {
  const html = DomUtil.create("div");
  html.innerHTML = clusterSvgOf(kinds, palette);
  addText(html, "cluster-count", count);
  const icon = { html, className: "pin", iconSize: [CLUSTER_SIZE, CLUSTER_SIZE] };
  return createMarker(point, icon, { testID: "pin-cluster", ...options });
};

export const createHereMarker = (point, label) => {
  const icon = { className: "here", iconSize: [HERE_SIZE, HERE_SIZE] };
  const created = createMarker(point, icon, { testID: "you-are-here" });
  // Under every pin, since it is often at one.
  return created.setZIndexOffset(-1000).on("add", () => {
    created.getElement().setAttribute("role", "img");
    created.getElement().setAttribute("aria-label", label);
  });
};
