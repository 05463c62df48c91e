// Stands in for the native half of react-native-maps. Its components and the clustering are real.
import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import Constants from "expo-constants";
import { Platform } from "react-native";
import MapView, { Marker } from "react-native-maps";

jest.mock("react-native-maps/src/specs/NativeAirMapsModule", () => ({}));
// An iOS build with a key links Google's map views, which the library looks for as it loads.
jest.mock("react-native-maps/src/decorateMapComponent", () => {
  const { UIManager } = jest.requireActual("react-native");
  jest.spyOn(UIManager, "hasViewManagerConfig").mockReturnValueOnce(true);
  return jest.requireActual("react-native-maps/src/decorateMapComponent");
});

export { MapView };

const NATIVE_MAP = Platform.OS === "ios" ? "RNMapsGoogleMapView" : "RNMapsMapView";

export const pretendBuild = (hasGoogleMaps, executionEnvironment = "bare") => {
  Constants.executionEnvironment = executionEnvironment;
  Constants.expoConfig.extra.hasGoogleMaps = hasGoogleMaps;
};

export const eventAt = ({ lat, lng }) => ({
  nativeEvent: { coordinate: { latitude: lat, longitude: lng } },
  stopPropagation: () => {},
});

export const nativeMap = () => screen.UNSAFE_getAllByType(MapView)[0];
export const mountedMarkers = () => nativeMap().findAllByType(Marker);

// The map mounts no marker until its native side says that it is ready.
export const reportMapReady = async () =>
  fireEvent(await waitFor(() => screen.UNSAFE_getByType(NATIVE_MAP)), "mapReady");
