import "./support/hermes";

import { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { act, fireEvent, screen, userEvent, waitFor, within } from "@testing-library/react-native";
import { Paths } from "expo-file-system";
import { impactAsync, notificationAsync, selectionAsync } from "expo-haptics";
import { Platform } from "react-native";

import { usePrefsStore } from "@/hooks/store/usePrefsStore";

import { launch, setUpWholeApp, shownThumbnail, signIn, tap, type } from "./support/app";
import { filesUnder } from "./support/fakes/cacheFiles";
import { getCurrentPositionAsync, locationPermission } from "./support/fakes/location";
import { openDatabases } from "./support/fakes/sqlite";

jest.mock("expo-haptics", () => ({
  ...jest.requireActual("expo-haptics"),
  impactAsync: jest.fn(async () => {}),
  notificationAsync: jest.fn(async () => {}),
  selectionAsync: jest.fn(async () => {}),
}));

const server = setUpWholeApp();

const expectOnServer = (account, bowl) =>
  waitFor(async () => expect(await account.listBowls()).toMatchObject([bowl]));

const editBowl = async (name, bowl) => {
  const account = await server.account(name);
  await account.addBowls([{ shopName: "月影", photo: true, ...bowl }]);
  launch();
  await signIn(name);
  await shownThumbnail();
  await userEvent.press(within(screen.getByTestId("bowl-row")).getByRole("button"));
  await tap("edit-bowl");
  return account;
};

// Resolves to the time that the system's picker opened at.
const pickTime = async (date, mode = "time") => {
  let picker;
  if (Platform.OS === "android") {
    await tap(`eaten-${mode}`);
    [picker] = DateTimePickerAndroid.open.mock.lastCall;
    expect(picker.mode).toBe(mode);
  } else {
    picker = (await screen.findByTestId("eaten-at")).props;
  }
  expect(picker.timeZoneName).toBe("UTC");
  await act(async () => picker.onValueChange({}, date));
  return picker.value;
};

test("location is asked for once, as the editor opens, and a refusal holds nothing up", async () => {
  Object.assign(locationPermission, { grants: false, status: "undetermined" });
  locationPermission.request.mockClear();
  launch();
  await signIn("Aiko");
  await tap("open-camera");
  await screen.findByTestId("torch");
  expect(locationPermission.request).not.toHaveBeenCalled();

  await tap("shutter");
  await screen.findByTestId("shop-name");
  for (const control of ["back", "draft-row", "star-4"]) await tap(control);
  await type("shop-name", "月影");
  await tap("save");
  await expectOnServer(await server.account("Aiko"), { shopName: "月影", lat: null });
  expect(locationPermission.request).toHaveBeenCalledTimes(1);
});

test("the shutter, the stars and Save are felt", async () => {
  launch();
  await signIn("Ben");
  await tap("open-camera");
  for (const [control, haptic] of [
    ["shutter", impactAsync],
    ["star-4", selectionAsync],
    ["save", notificationAsync],
  ]) {
    if (control === "save") await type("shop-name", "月影");
    haptic.mockClear();
    await tap(control);
    await waitFor(() => expect(haptic).toHaveBeenCalledTimes(1));
  }
});

test("the system's picker shows and changes a bowl's time in the bowl's own zone", async () => {
  const account = await editBowl("Cho", { eatenAt: "2026-03-31T15:30:00.000Z", eatenOffset: 345 });
  const shown = await pickTime(new Date("2026-03-31T12:00:00Z"));
  expect(shown.toISOString()).toBe("2026-03-31T21:15:00.000Z");
  await tap("save");
  await expectOnServer(account, { eatenAt: "2026-03-31T06:15:00.000Z", eatenOffset: 345 });
});

test("a day in the future is saved only after a question", async () => {
  const account = await editBowl("Gen", { eatenAt: "2026-03-31T03:00:00.000Z", eatenOffset: 345 });
  await pickTime(new Date("2072-03-31T08:45:00Z"), "date");
  await tap("save");
  await screen.findByText("This date is in the future");
  await tap("confirm");
  await expectOnServer(account, { eatenAt: "2072-03-31T03:00:00.000Z" });
});

test("the fix for Where I am places the bowl even after Save", async () => {
  locationPermission.status = "granted";
  const account = await editBowl("Hana");
  let deliver;
  const lateFix = new Promise((resolve) => (deliver = resolve));
  await screen.findByTestId("use-position");
  getCurrentPositionAsync.mockReturnValueOnce(lateFix);
  await tap("use-position");
  await screen.findByText("Locating…");
  await tap("save");
  await screen.findByText("Saved");
  deliver({ coords: { latitude: 43, longitude: 141, accuracy: 5 } });
  await expectOnServer(account, { lat: 43, lng: 141 });
});

test("no text field turns suggestions off, which can take kana input away on Android", async () => {
  await editBowl("Iku");
  for (const testID of ["shop-name", "dish", "memo", "new-tag"]) {
    expect((await screen.findByTestId(testID)).props.autoCorrect).toBeUndefined();
  }
});

test("a saved bowl gains a tag by tap and loses its photo, here and on the server", async () => {
  const account = await editBowl("Dai");
  const [{ photoKey }] = await account.listBowls();
  fireEvent.press(await screen.findByText("spicy"));
  await tap("draft-photo");
  await tap("photo-remove");
  await screen.findByLabelText("Add a photo");
  await tap("save");

  await expectOnServer(account, { soupTags: ["spicy"], photoKey: null });
  await expect(account.readPhoto(photoKey)).rejects.toThrow();
  await waitFor(() => expect(filesUnder(Paths.document).join()).not.toContain(photoKey));
});

test("typing is never written back, and is what a change of theme restores", async () => {
  await editBowl("Emi", { memo: "細麺" });
  await type("memo", "細麺、替え玉");
  expect(screen.getByTestId("memo").props.defaultValue).toBe("細麺");
  await act(async () => usePrefsStore.setState({ theme: "dark" }));
  expect(screen.getByTestId("memo").props.defaultValue).toBe("細麺、替え玉");
});

test("a full disk at Save gets a message, the form stays, and Save works once there is room", async () => {
  const account = await editBowl("Fumi");
  await type("memo", "替え玉");
  const [journal] = openDatabases;
  journal.exec(`CREATE TEMP TRIGGER no_room BEFORE INSERT ON outbox
    BEGIN SELECT RAISE(ABORT, 'database or disk is full'); END`);
  await tap("save");
  await screen.findByText(/This device is out of storage/);
  expect(screen.getByTestId("memo")).toBeOnTheScreen();

  journal.exec("DROP TRIGGER no_room");
  await tap("save");
  await expectOnServer(account, { memo: "替え玉" });
});

test("2,000 drafts are listed, walked through and discarded together", async () => {
  launch();
  await signIn("Jun");
  for (const control of ["open-camera", "no-photo", "star-4"]) await tap(control);
  const [journal] = openDatabases;
  journal.exec(`WITH RECURSIVE copies (n) AS (SELECT 2 UNION SELECT n + 1 FROM copies WHERE n < 2000)
    INSERT INTO drafts (id, origin, content, evidence, created_at)
    SELECT 'copy ' || n, 'library', content, evidence, created_at FROM drafts, copies`);
  for (const control of ["back", "all-drafts"]) await tap(control);
  expect((await screen.findAllByTestId("select-draft")).length).toBeLessThan(40);

  await tap("start-drafts");
  await screen.findByText("1 of 2000");
  await tap("skip-draft");
  await screen.findByText("2 of 2000");
  for (const control of ["back", "select-all-drafts", "discard-drafts", "confirm"]) {
    await tap(control);
  }
  await screen.findByText("No drafts");
});
