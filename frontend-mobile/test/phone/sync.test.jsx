import "./support/hermes";

import AsyncStorage from "@react-native-async-storage/async-storage";
import { captureException } from "@sentry/react-native";
import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import Constants from "expo-constants";
import { Directory, Paths } from "expo-file-system";
import { RefreshControl } from "react-native";

import {
  comeToFront,
  gone,
  launch,
  quit,
  setUpWholeApp,
  shownThumbnail,
  signIn,
  tap,
  type,
} from "./support/app";
import { filesUnder, readFile } from "./support/fakes/cacheFiles";
import { pickerResultOf } from "./support/fakes/imagePicker";
import { networkState, setConnected } from "./support/fakes/network";
import { secrets } from "./support/fakes/secureStore";
import { openDatabases } from "./support/fakes/sqlite";

jest.mock("@sentry/react-native", () => ({ init: jest.fn(), captureException: jest.fn() }));
Constants.expoConfig.extra.sentryDsn = "https://key@errors.example/1";

const server = setUpWholeApp();

const photosOf = ({ user }) => filesUnder(Paths.document).filter((uri) => uri.includes(user.id));

// Once a bowl's thumbnail is on screen, the first round has pulled all that it will.
const signInWithBowl = async (name) => {
  const account = await server.account(name);
  await account.addBowls([{ shopName: "月影", photo: true }]);
  launch();
  await signIn(name);
  await shownThumbnail();
  return account;
};

const logBowlOffline = async (name) => {
  launch();
  await signIn(name);
  act(() => setConnected(false));
  for (const control of ["open-camera", "shutter", "star-4"]) await tap(control);
  await type("shop-name", "月影");
  await tap("save");
  await screen.findByTestId("pending-badge");
  return server.account(name);
};

// Sync also runs once a minute by itself. With that put off, only the event can be the cause.
beforeAll(() => {
  const { setTimeout: realSetTimeout } = global;
  global.setTimeout = (callback, delayMs, ...rest) =>
    realSetTimeout(callback, delayMs === 60_000 ? 600_000 : delayMs, ...rest);
});

test.each([
  ["coming to the front", "Aiko", comeToFront],
  ["reconnecting", "Ben", () => act(async () => [false, true].forEach(setConnected))],
  [
    "pulling the list down",
    "Gin",
    () => fireEvent(screen.UNSAFE_getByType(RefreshControl), "refresh"),
  ],
])("%s brings another device's bowl", async (_event, name, happen) => {
  const account = await signInWithBowl(name);
  await account.addBowls([{ shopName: "星空" }]);
  await happen();
  await screen.findByText("星空");
});

test("a network that came back unannounced is noticed on coming to the front", async () => {
  const account = await logBowlOffline("Cho");
  networkState.isConnected = true;
  await comeToFront();
  await gone("pending-badge");
  expect(await account.listBowls()).toMatchObject([{ shopName: "月影" }]);
});

test("a photo saved offline shows and uploads after the cache is emptied and the documents move", async () => {
  const account = await logBowlOffline("Dai");
  const thumbnail = readFile(await shownThumbnail());
  await quit();

  Paths.cache.list().forEach((entry) => entry.delete());
  const moved = new Directory(Paths.document, "after-update");
  moved.create();
  await new Directory(Paths.document, "photos").move(moved);
  const documents = jest.spyOn(Paths, "document", "get").mockReturnValue(moved);
  launch();
  const uri = await shownThumbnail();
  expect(uri).toContain("after-update");
  expect(readFile(uri).equals(thumbnail)).toBe(true);

  act(() => setConnected(true));
  await gone("pending-badge");
  const [{ photoKey }] = await account.listBowls();
  expect(thumbnail.equals(await account.readPhoto(photoKey, "thumbnail"))).toBe(true);
  const photo = readFile(uri.replace("thumbnail", "photo"));
  expect(photo.equals(await account.readPhoto(photoKey, "photo"))).toBe(true);
  documents.mockRestore();
});

test("an unexpected error in sync goes to crash reports", async () => {
  await signInWithBowl("Haru");
  expect(captureException).not.toHaveBeenCalled();
  openDatabases.forEach((database) => database.exec("DROP TABLE cursors_ahead"));
  await comeToFront();
  await waitFor(() => expect(captureException).toHaveBeenCalled());
  expect(captureException.mock.calls[0][0].message).toMatch(/no such table: cursors_ahead/);
});

const deleteHere = async () => {
  for (const control of ["tab-settings", "delete-account", "confirm"]) await tap(control);
};

const deleteElsewhere = async (account) => {
  await account.call("DELETE", "/account");
  await comeToFront();
};

test.each([
  ["here", "Eri", deleteHere],
  ["elsewhere", "Fumi", deleteElsewhere],
])("an account deleted %s leaves no picture and no token", async (_where, name, deleteAccount) => {
  const account = await signInWithBowl(name);
  for (const control of ["open-camera", "shutter"]) await tap(control);
  await screen.findByTestId("shop-name");
  await tap("back");
  await screen.findByTestId("draft-row");
  // A pulled thumbnail, and a draft's original with its two JPEGs.
  await waitFor(() => expect(photosOf(account)).toHaveLength(4));
  // As a kill during an import leaves it.
  pickerResultOf(await host.bowlPicture());

  await deleteAccount(account);
  await screen.findByTestId("sign-in");
  expect([photosOf(account), filesUnder(Paths.cache), [...secrets]]).toEqual([[], [], []]);
});

test("a deleted account that a snapshot brings back loses its friends again", async () => {
  const [account, friend] = [await signInWithBowl("Iku"), await server.account("Jun")];
  await friend.call("POST", "/friends/request", { code: account.user.friendCode });
  await account.call("POST", `/friends/${friend.user.id}/accept`);
  const readBowls = () => friend.call("GET", `/friends/${account.user.id}/records`);
  const snapshot = await server.takeSnapshot();

  await deleteHere();
  await screen.findByTestId("sign-in");
  const note = `deletedAccount/${server.url}/${account.user.id}`;
  await waitFor(async () => expect(await AsyncStorage.getItem(note)).toContain("."));
  await server.replaceData(snapshot);
  await waitFor(readBowls);
  await comeToFront();
  await waitFor(() => expect(readBowls()).rejects.toThrow("403"));
});
