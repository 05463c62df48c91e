import "./support/hermes";

import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { setStringAsync } from "expo-clipboard";
import { shareAsync } from "expo-sharing";
import { Linking, Platform } from "react-native";

import { setPrefs } from "@/hooks/store/usePrefsStore";
import { JAPAN } from "@/utils/mapAreas";

import { gone, launch, setUpWholeApp, signIn, tap, type } from "./support/app";
import {
  getCurrentPositionAsync,
  getLastKnownPositionAsync,
  locationPermission,
} from "./support/fakes/location";
import { setConnected } from "./support/fakes/network";
import {
  eventAt,
  MapView,
  mountedMarkers,
  nativeMap,
  pretendBuild,
  reportMapReady,
} from "./mapSupport";

jest.mock("expo-clipboard", () => ({ setStringAsync: jest.fn(async () => true) }));

const SHIBUYA = { lat: 35.658, lng: 139.7016 };
const SAPPORO = { lat: 43.06, lng: 141.35 };
const HAKATA = { lat: 33.59, lng: 130.42 };

const server = setUpWholeApp();
let region;

const fixAt = ({ lat, lng }) => ({ coords: { latitude: lat, longitude: lng, accuracy: 20 } });

beforeEach(() => {
  pretendBuild({ [Platform.OS]: true });
  setPrefs({ mapFriendLayer: false });
  Object.assign(locationPermission, { status: "undetermined", grants: true });
  locationPermission.request.mockClear();
  getLastKnownPositionAsync.mockResolvedValue(fixAt(SAPPORO));
  // As underground.
  getCurrentPositionAsync.mockImplementation(() => new Promise(() => {}));
  region = undefined;
  // The native map reports its region once a move has ended.
  jest.spyOn(MapView.prototype, "animateToRegion").mockImplementation(function (target) {
    region = target;
    this.props.onRegionChangeComplete(target, { isGesture: false });
  });
});

const expectView = ({ lat, lng }) =>
  waitFor(() => expect([region?.latitude, region?.longitude]).toEqual([lat, lng]));
const expectMarkers = (labels) =>
  waitFor(() =>
    expect(
      mountedMarkers()
        .map(({ props }) => props.accessibilityLabel)
        .sort(),
    ).toEqual(labels),
  );
const pressMarker = async (testID) =>
  fireEvent(await screen.findByTestId(testID), "press", eventAt({}));

const openMapAs = async (name, bowls) => {
  await (await server.account(name)).addBowls(bowls);
  launch();
  await signIn(name);
  await waitFor(() => expect(screen.queryAllByTestId("bowl-row").length).toBe(bowls.length));
  await tap("tab-map");
  await reportMapReady();
};

test("with no fresh fix, the map opens on the last known position and shows the dot", async () => {
  locationPermission.status = "granted";
  await openMapAs("Known", [SHIBUYA]);
  await expectView(SAPPORO);
  expect(nativeMap().props.showsUserLocation).toBe(true);
});

test("the map opens on Japan without prompting, and only its button asks where I am", async () => {
  await openMapAs("New", []);
  await expectView(JAPAN);
  expect(nativeMap().props.showsUserLocation).toBe(false);
  expect(locationPermission.request).not.toHaveBeenCalled();

  getCurrentPositionAsync.mockRejectedValueOnce(new Error("Current location is unavailable"));
  await tap("map-locate");
  await screen.findByText(/Your position could not be found/);

  getCurrentPositionAsync.mockResolvedValue(fixAt(HAKATA));
  await tap("map-locate");
  await expectView(HAKATA);
  expect(nativeMap().props.showsUserLocation).toBe(true);

  // The user drags the map away, and asks for the very same position again.
  region = undefined;
  await tap("map-locate");
  await expectView(HAKATA);
});

test("clusters count bowls and part at a tap, and friends' pins are found and stay offline", async () => {
  const [aiko, ben] = [await server.account("Aiko"), await server.account("Ben")];
  await ben.addBowls([{ shopName: "星", ...HAKATA }]);
  await aiko.befriend(ben);
  await openMapAs("Aiko", [
    { shopName: "月影", ...SHIBUYA },
    { shopName: "月影", ...SHIBUYA, lat: 35.6598 },
    { shopName: "海", isFavorite: true, ...SHIBUYA, lat: 35.659 },
  ]);
  await expectView(SHIBUYA);
  await expectMarkers(["3 bowls"]);
  await pressMarker("pin-cluster");
  await expectMarkers(["月影, 2 bowls", "海, favourite, 1 bowl"]);
  expect(screen.getByTestId("pin-own")).toHaveTextContent("2");

  await tap("friend-layer");
  await tap("friends-elsewhere");
  await expectView(HAKATA);
  await gone("friends-elsewhere");
  await act(async () => setConnected(false));
  await screen.findByTestId("offline");
  await expectMarkers(["星, from friends, 1 bowl"]);
  await pressMarker("pin-friend");
  await screen.findByText("Ben · 1 bowl");
});

test("a pin leads to its bowl and its shop, which go to other apps, and the shop is renamed", async () => {
  await openMapAs("Chie", [
    { shopName: "月影 (本店)", ...SHIBUYA, photo: true },
    { shopName: "月影 (本店)", ...SHIBUYA },
  ]);
  await pressMarker("pin-own");
  fireEvent.press((await screen.findAllByTestId("pin-bowl"))[0].findByProps({ role: "button" }));
  await tap("share-photo");
  await waitFor(() => expect(shareAsync.mock.lastCall?.[0]).toMatch(/\.jpg$/));
  await tap("bowl-shop");
  await tap("copy-shop-name");
  await screen.findByText("Copied");
  expect(setStringAsync).toHaveBeenCalledWith("月影 (本店)");

  Linking.openURL.mockRejectedValueOnce(new Error("No activity found to handle the intent"));
  await tap("open-in-maps");
  const name = "%E6%9C%88%E5%BD%B1%20%28%E6%9C%AC%E5%BA%97%29";
  const at = "35.658000,139.701600";
  expect(Linking.openURL).toHaveBeenLastCalledWith(
    Platform.OS === "ios"
      ? `https://maps.apple.com/?q=${name}&ll=${at}`
      : `geo:${at}?q=${at}(${name})`,
  );
  await screen.findByText("This phone has no maps app.");

  await tap("rename-shop");
  await type("new-shop-name", "月影");
  await tap("confirm");
  await screen.findByText("2 bowls changed");
});
