import { useEffect, useMemo, useState } from "react";

import { knownPosition } from "@/device/location";

const POSITION_MAX_AGE_MS = 60 * 60_000;

// The points for the Map tab to show: the phone's position, else the last pin, else none.
// Once a bowl is logged somewhere else, the map goes there. Undefined until it is known.
export const useMapFocus = (pins) => {
  const [position, setPosition] = useState();
  const [firstSpot, setFirstSpot] = useState();
  useEffect(() => {
    knownPosition(POSITION_MAX_AGE_MS).then(setPosition);
  }, []);

  const lastSpot = pins && `${pins[0]?.lat} ${pins[0]?.lng}`;
  if (lastSpot && !firstSpot) setFirstSpot(lastSpot);
  const isKnown = Boolean(firstSpot) && position !== undefined;
  const { lat, lng } = (lastSpot === firstSpot && position) || pins?.[0] || position || {};

  return useMemo(() => {
    if (!isKnown) return undefined;
    return lat === undefined ? [] : [{ lat, lng }];
  }, [isKnown, lat, lng]);
};
