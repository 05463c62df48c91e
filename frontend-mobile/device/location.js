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

// Prompts if the user has not been asked. Underground it may never settle.
export const currentPosition = () =>
  positionIf(Location.requestForegroundPermissionsAsync(), () =>
    Location.getCurrentPositionAsync({
      accuracy: Location.Accuracy.High,
      mayShowUserSettingsDialog: false,
    }),
  );
