import * as Location from "expo-location";

const HEAD_START_MS = 60_000;

const positionOf = (fix) =>
  fix && {
    lat: fix.coords.latitude,
    lng: fix.coords.longitude,
    accuracy: fix.coords.accuracy,
  };

// A position is never essential, so every refusal and failure gives null.
const positionIf = async (permission, locate) => {
  try {
    return (await permission).granted ? positionOf(await locate()) : null;
  } catch {
    return null;
  }
};

// Never prompts. `maxAge` is in milliseconds.
export const knownPosition = (maxAge) =>
  positionIf(Location.getForegroundPermissionsAsync(), () =>
    Location.getLastKnownPositionAsync({ maxAge }),
  );

const askOnce = async () => {
  const permission = await Location.getForegroundPermissionsAsync();
  return permission.status === "undetermined"
    ? Location.requestForegroundPermissionsAsync()
    : permission;
};

const locate = () =>
  Location.getCurrentPositionAsync({
    accuracy: Location.Accuracy.High,
    mayShowUserSettingsDialog: false,
    // For browsers, where the library would otherwise accept a fix of any age.
    maximumAge: 0,
  });

let headStart = null;

// A fix takes seconds, so the next call of currentPosition is begun early. Never prompts.
export const beginLocating = () => {
  const position = positionIf(Location.getForegroundPermissionsAsync(), locate);
  headStart = { position, endsAt: Date.now() + HEAD_START_MS };
};

// Prompts if the user has never been asked, or again with `insist`. Underground it may never settle.
export const currentPosition = async ({ insist = false } = {}) => {
  if (insist) return positionIf(Location.requestForegroundPermissionsAsync(), locate);
  const early = Date.now() < headStart?.endsAt ? headStart.position : null;
  headStart = null;
  return (await early) ?? positionIf(askOnce(), locate);
};
