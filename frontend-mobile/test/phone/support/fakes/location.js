// Follows expo-location's LocationModule.kt and EXForegroundPermissionRequester.m, and
// expo-modules-core's PermissionsService.kt.
import { Platform } from "react-native";

import { createPermission } from "./permission";

const isAndroid = Platform.OS === "android";

export const locationPermission = createPermission();

// The phone's switches, and what the user answers when Android offers to turn location on.
export const locationSettings = { isOn: true, isPrecise: true, agreesToTurnOn: true };

export const getForegroundPermissionsAsync = async () => {
  const permission = await locationPermission.get();
  const { isOn, isPrecise } = locationSettings;
  if (isAndroid) {
    const accuracy = isPrecise ? "fine" : "coarse";
    // Only a second refusal blocks the prompt.
    const android = { accuracy: permission.granted ? accuracy : "none" };
    return { ...permission, canAskAgain: true, android };
  }
  return {
    ...permission,
    ...(!isOn && { status: "denied", granted: false, canAskAgain: false }),
    ios: { accuracy: isPrecise ? "full" : "reduced" },
  };
};

export const requestForegroundPermissionsAsync = async () => {
  const { granted, canAskAgain } = await getForegroundPermissionsAsync();
  if (!granted && canAskAgain) await locationPermission.request();
  return getForegroundPermissionsAsync();
};

// What "Only this time" and "Allow Once" become when the app has been left.
export const lapseLocationPermission = () => {
  locationPermission.status = isAndroid ? "denied" : "undetermined";
};

export const hasServicesEnabledAsync = async () => locationSettings.isOn;

export const enableNetworkProviderAsync = jest.fn(async () => {
  if (!isAndroid) return;
  if (!locationSettings.agreesToTurnOn) throw new Error("Unsatisfied device settings");
  locationSettings.isOn = true;
});

export const Accuracy = { Balanced: 3, High: 4 };

export const getCurrentPositionAsync = jest.fn(async () => {
  if (!(await getForegroundPermissionsAsync()).granted) throw new Error("Not authorized");
  if (!locationSettings.isOn) throw new Error("Current location is unavailable");
  return {
    coords: locationSettings.isPrecise
      ? { latitude: 35.6812, longitude: 139.7671, accuracy: 10 }
      : { latitude: 35.69, longitude: 139.76, accuracy: 2000 },
    timestamp: Date.now(),
  };
});

export const getLastKnownPositionAsync = jest.fn(async () => null);
