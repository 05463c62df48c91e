import { createPermission } from "./permission";

export const locationPermission = createPermission();
export const getForegroundPermissionsAsync = locationPermission.get;
export const requestForegroundPermissionsAsync = locationPermission.request;

export const Accuracy = { Balanced: 3, High: 4 };

export const getCurrentPositionAsync = jest.fn(async () => ({
  coords: { latitude: 35.6812, longitude: 139.7671, accuracy: 10 },
  timestamp: Date.now(),
}));
export const getLastKnownPositionAsync = jest.fn(async () => null);
