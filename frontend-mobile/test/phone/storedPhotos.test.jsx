import "./support/hermes";

import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";

import AsyncStorage from "@react-native-async-storage/async-storage";
import { act, screen, waitFor } from "@testing-library/react-native";
import { Directory, File, Paths } from "expo-file-system";

import { openPhotoFolder } from "@/device/photoFolder";
import { photoFilesIn } from "@/photos/photoFiles";

import { gone, launch, setUpWholeApp, shownThumbnail } from "./support/app";
import { filesUnder, readFile } from "./support/fakes/cacheFiles";
import { setConnected } from "./support/fakes/network";
import { secrets } from "./support/fakes/secureStore";
import { putDatabaseFile } from "./support/fakes/sqlite";

const FIXTURES = path.join(__dirname, "../fixtures/1.0");
const PHOTO_KEY = "22222222-2222-4222-8222-222222222222";
const FRIEND_ID = "44444444-4444-4444-8444-444444444444";
const FRIENDS_KEY = "55555555-5555-4555-8555-555555555555";

const server = setUpWholeApp();

const fixture = (...names) => readFileSync(path.join(FIXTURES, ...names));
const ownFixture = (kind) => fixture("photos/own", `${PHOTO_KEY}.${kind}.jpg`);

// Every name here is spelled out as 1.0 spelled it, and not taken from the app.
const installAs1_0 = async ({ token, user }) => {
  const accountKey = `${server.url.replace(/\W+/g, "-")}-${user.id}`;
  secrets.set("token", token);
  await AsyncStorage.setItem("profile", JSON.stringify({ serverUrl: server.url, user }));
  await putDatabaseFile(`${accountKey}.db`, new Uint8Array(fixture("journal.db")));
  for (const folderName of readdirSync(path.join(FIXTURES, "photos"))) {
    const folder = new Directory(Paths.document, "photos", accountKey, folderName);
    folder.create({ intermediates: true });
    for (const name of readdirSync(path.join(FIXTURES, "photos", folderName))) {
      new File(folder, name).write(new Uint8Array(fixture("photos", folderName, name)));
    }
  }
  return accountKey;
};

test("a phone as 1.0 left it opens whole, loses only its stray files, and uploads its photo", async () => {
  const aiko = await server.account("Aiko");
  const accountKey = await installAs1_0(aiko);
  const friendsFiles = photoFilesIn(openPhotoFolder(accountKey, "friends"), `${FRIEND_ID}.`);
  setConnected(false);
  launch();

  await screen.findByText("らぁ麺 月影");
  await screen.findByTestId("draft-row");
  expect(readFile(await shownThumbnail()).equals(ownFixture("thumbnail"))).toBe(true);
  expect(await friendsFiles.keys()).toEqual([FRIENDS_KEY]);
  await waitFor(() =>
    expect(
      filesUnder(Paths.document)
        .map((uri) => uri.split(`${accountKey}/`)[1])
        .sort(),
    ).toEqual([`own/${PHOTO_KEY}.photo.jpg`, `own/${PHOTO_KEY}.thumbnail.jpg`]),
  );
  // Friends' photos have moved to where no backup reaches.
  const friendsPhoto = `friends/${FRIEND_ID}.${FRIENDS_KEY}.thumbnail.jpg`;
  const moved = new File(Paths.cache, "photos", accountKey, friendsPhoto);
  expect(readFile(moved.uri).equals(fixture("photos", friendsPhoto))).toBe(true);

  act(() => setConnected(true));
  await gone("pending-badge");
  expect(await aiko.listBowls()).toMatchObject([{ photoKey: PHOTO_KEY, memo: "煮干しの香り🍜" }]);
  for (const kind of ["photo", "thumbnail"]) {
    expect(ownFixture(kind).equals(await aiko.readPhoto(PHOTO_KEY, kind))).toBe(true);
  }
});
