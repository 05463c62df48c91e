import * as Location from "expo-location";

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

// Prompts if the user has never been asked, or again with `insist`. Underground it may never settle.
export const currentPosition = ({ insist = false } = {}) =>
  positionIf(insist ? Location.requestForegroundPermissionsAsync() : askOnce(), () =>
    Location.getCurrentPositionAsync({
      accuracy: Location.Accuracy.High,
      mayShowUserSettingsDialog: false,
      // For browsers, where the library would otherwise accept a fix of any age.
      maximumAge: 0,
    }),
  );
