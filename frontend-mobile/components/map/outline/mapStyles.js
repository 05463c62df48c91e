import { FONT_FAMILY } from "@/components/map/outline/groundLayer";
import { NAME_WIDTH } from "@/components/map/outline/pinNames";
import { PIN_HEIGHT, PIN_RIM, PIN_WIDTH } from "@/constants/pinShapes";
import { RADIUS, SPACE, TOUCH_TARGET } from "@/constants/sizes";

// What Leaflet needs in order to work. Expo would load its own style sheet at start-up.
const MECHANICS = `
.leaflet-container { position: absolute; inset: 0; z-index: 0; overflow: hidden;
  user-select: none; -webkit-user-select: none; -webkit-tap-highlight-color: transparent; }
.leaflet-pane, .leaflet-layer, .leaflet-tile-container, .leaflet-tile, .leaflet-marker-icon {
  position: absolute; left: 0; top: 0; }
.leaflet-touch-drag { touch-action: none; cursor: grab; }
.leaflet-interactive { cursor: pointer; }
.leaflet-pane { z-index: 1; }
.leaflet-marker-pane { z-index: 2; }
.leaflet-zoom-animated { transform-origin: 0 0; }
.leaflet-zoom-anim .leaflet-zoom-animated { transition: transform 0.25s ease-out; }
.leaflet-zoom-anim .leaflet-tile { transition: none; }
.leaflet-bottom { position: absolute; bottom: ${SPACE.md}px; z-index: 2; }
.leaflet-left { left: ${SPACE.md}px; pointer-events: none; }
.leaflet-right { right: ${SPACE.md}px; }`;

const SHADOW = "0 1px 3px rgba(0, 0, 0, 0.35)";

export const mapStylesFor = (palette) => `${MECHANICS}
.leaflet-container { background: ${palette.sea}; color: ${palette.text};
  font: 600 12px/16px ${FONT_FAMILY}; outline-offset: -2px; }
.leaflet-control-zoom { border-radius: ${RADIUS.button}px; background: ${palette.control};
  box-shadow: ${SHADOW}; }
.leaflet-control-zoom a { display: grid; place-items: center; color: inherit; text-decoration: none;
  width: ${TOUCH_TARGET}px; height: ${TOUCH_TARGET}px; font-size: 22px; font-weight: 400; }
.leaflet-control-zoom .leaflet-disabled, .leaflet-control-zoom a:active, .leaflet-interactive:active {
  opacity: 0.55; }
.leaflet-control-scale-line { box-sizing: border-box; padding: 0 ${SPACE.xs}px; white-space: nowrap;
  border: solid ${palette.town}; border-width: 0 0 2px; font-weight: 500; }
.pin svg { display: block; overflow: visible; filter: drop-shadow(0 1px 1.5px rgba(0, 0, 0, 0.45)); }
.pin-name { position: absolute; top: ${PIN_HEIGHT + 2}px; left: ${PIN_WIDTH / 2}px;
  transform: translateX(-50%); box-sizing: border-box; max-width: ${NAME_WIDTH}px; padding: 1px 6px;
  overflow: hidden; text-overflow: ellipsis; white-space: nowrap;
  border-radius: ${RADIUS.card}px; background: ${palette.control}; box-shadow: ${SHADOW}; }
.pin-count { position: absolute; top: 0; left: 28px; min-width: 18px; padding: 1px 4px;
  box-sizing: border-box; border-radius: 99px; background: ${palette.count}; color: ${palette.onCount};
  text-align: center; font-size: 11px; box-shadow: 0 0 0 1.5px ${PIN_RIM}; }
.here { box-sizing: border-box; border: 3px solid ${PIN_RIM}; border-radius: 50%; pointer-events: none;
  background: ${palette.here}; box-shadow: ${SHADOW}, 0 0 0 12px ${palette.hereHalo}; }
.cluster-count { position: absolute; inset: 0; display: grid; place-items: center; }`;
