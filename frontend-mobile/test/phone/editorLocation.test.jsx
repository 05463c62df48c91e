import "./support/hermes";

import { screen, waitFor } from "@testing-library/react-native";
import { Linking, Platform } from "react-native";

import { gone, launch, restart, setUpWholeApp, signIn, tap, type } from "./support/app";
import {
  enableNetworkProviderAsync,
  getCurrentPositionAsync,
  lapseLocationPermission,
  locationPermission,
  locationSettings,
} from "./support/fakes/location";

const server = setUpWholeApp();

const tapEach = async (...controls) => {
  for (const control of controls) await tap(control);
};

const expectPlace = (text) =>
  waitFor(() => expect(screen.getByTestId("place-summary")).toHaveTextContent(text));

const expectOnServer = async (name, bowl) => {
  const account = await server.account(name);
  await waitFor(async () => expect(await account.listBowls()).toMatchObject([bowl]));
};

const openEditorAs = async (name) => {
  launch();
  await signIn(name);
  await tapEach("open-camera", "no-photo");
};

const save = async () => {
  await type("shop-name", "月影");
  await tapEach("star-4", "save");
  await gone("save");
};

beforeEach(() => {
  Object.assign(locationPermission, { grants: true, status: "undetermined" });
  Object.assign(locationSettings, { isOn: true, isPrecise: true, agreesToTurnOn: true });
  locationPermission.request.mockClear();
  enableNetworkProviderAsync.mockClear();
});

test("a permission for one time is asked for again, and a refusal is not", async () => {
  await openEditorAs("Aiko");
  await expectPlace(/Tokyo$/);

  lapseLocationPermission();
  await restart();
  await tapEach("open-camera", "no-photo");
  await expectPlace(/Tokyo$/);
  expect(locationPermission.request).toHaveBeenCalledTimes(2);

  lapseLocationPermission();
  locationPermission.grants = false;
  for (let bowls = 0; bowls < 2; bowls++) {
    await tapEach("back", "open-camera", "no-photo");
    await expectPlace("No location");
  }
  expect(locationPermission.request).toHaveBeenCalledTimes(3);

  const openSettings = jest.spyOn(Linking, "openSettings").mockResolvedValue();
  await tapEach("use-position", "location-settings");
  expect(screen.getByText(/Location is not allowed/)).toBeOnTheScreen();
  expect(openSettings).toHaveBeenCalledTimes(1);
});

test("without Precise Location the place is approximate, and Where I am says why", async () => {
  locationSettings.isPrecise = false;
  await openEditorAs("Ben");
  await expectPlace(/Tokyo \(approximate\)$/);
  await tap("use-position");
  await screen.findByText(/Precise Location is off/);
  await save();
  await expectOnServer("Ben", { lat: 35.69, placeIsApproximate: true });

  locationSettings.isPrecise = true;
  await expectOnServer("Ben", { lat: 35.6812, placeIsApproximate: false });
});

test("with location off, only Where I am asks for it to be turned on", async () => {
  locationPermission.status = "granted";
  Object.assign(locationSettings, { isOn: false, agreesToTurnOn: false });
  await openEditorAs("Cho");
  await expectPlace("No location");
  expect(enableNetworkProviderAsync).not.toHaveBeenCalled();
  expect(getCurrentPositionAsync).not.toHaveBeenCalledWith(
    expect.not.objectContaining({ mayShowUserSettingsDialog: false }),
  );
  await tap("use-position");
  await screen.findByText(/Location is turned off/);

  // iOS has no dialog for this, so its user goes to the settings.
  locationSettings[Platform.OS === "android" ? "agreesToTurnOn" : "isOn"] = true;
  await tap("use-position");
  await expectPlace(/Tokyo$/);
  expect(screen.queryByText(/Location is turned off/)).toBeNull();
});
