import assert from "node:assert/strict";
import { cp, writeFile } from "node:fs/promises";
import path from "node:path";
import { it } from "node:test";
import { restoreBackup } from "../src/services/backupService.js";
import { befriend, join } from "./support/apiUser.js";
import { describeOnEachDatabase } from "./support/eachDatabase.js";
import { scratchFolder } from "./support/folders.js";
import { minute, sampleRecord } from "./support/samples.js";

const STORED_BY_1_0_1 = "../../frontend-mobile/test/fixtures/1.0.1/server";
const HOME = { lat: 35.71, lng: 139.709 };
const NEXT_DOOR = { lat: 35.7105, lng: 139.709 };
const HIDDEN = [null, null, null, true];

const placeOf = ({ lat, lng, placeId, atHome }) => [lat, lng, placeId, atHome];

const sharedBowls = async (friend, owner) =>
  Object.values(await friend.succeed("GET", `/friends/${owner.id}/records`)).flat();

const sharedPlaces = async (friend, owner) =>
  Object.fromEntries(
    (await sharedBowls(friend, owner)).map((bowl) => [bowl.shopName, placeOf(bowl)]),
  );

describeOnEachDatabase("what a friend gets of a bowl", (server) => {
  const twoFriends = async () => {
    const people = [await join(server.url), await join(server.url)];
    await befriend(...people);
    return people;
  };

  it("is its shared fields and no others", async () => {
    const [owner, friend] = await twoFriends();
    const [record] = (await owner.push(sampleRecord({ dish: "特製", ...HOME }))).records;
    const document = JSON.stringify({ ...record, unshared: "private" });
    await server.context.db
      .updateTable("records")
      .set({ document })
      .where("id", "=", record.id)
      .execute();

    const { editedAt, ...expected } = record;
    assert.deepEqual(await sharedBowls(friend, owner), [{ ...expected, dish: "特製", ...HOME }]);
  });

  it("has no place when it was eaten at home", async () => {
    const [owner, friend] = await twoFriends();
    const bowls = [
      { shopName: "自宅", ...HOME },
      { shopName: "Marked", atHome: true, lat: 34, lng: 135, placeId: "a listing" },
      { shopName: "Tagged", soupTags: ["カップ麺"], isFavorite: true, lat: 33, lng: 130 },
      { shopName: "Nissin Raoh", lat: 43, lng: 141 },
      { shopName: "Unmarked", ...NEXT_DOOR },
      { shopName: "Listed", ...NEXT_DOOR, placeId: "a listing" },
      { shopName: "吉村家", soupTags: ["家系", "自家製麺"], lat: 35.712, lng: 139.709 },
    ];
    await owner.push(...bowls.map(sampleRecord));

    assert.deepEqual(await sharedPlaces(friend, owner), {
      自宅: HIDDEN,
      Marked: HIDDEN,
      Tagged: HIDDEN,
      "Nissin Raoh": HIDDEN,
      Unmarked: HIDDEN,
      Listed: [35.7105, 139.709, "a listing", false],
      吉村家: [35.712, 139.709, null, false],
    });
    assert.deepEqual(placeOf((await owner.pullAll())[0]), [35.71, 139.709, null, false]);
  });

  it("has no place next to a home bowl that is itself too old to be shared", async () => {
    const [owner, friend] = await twoFriends();
    const home = sampleRecord({ shopName: "Home", ...HOME });
    const nextDoor = () => sampleRecord({ shopName: "月影", eatenAt: minute(9), ...NEXT_DOOR });
    await friend.push(nextDoor());
    await owner.push(home, ...Array.from({ length: 20 }, nextDoor));
    assert.deepEqual(await sharedPlaces(friend, owner), { 月影: HIDDEN });

    const shown = { 月影: [35.7105, 139.709, null, false] };
    assert.deepEqual(await sharedPlaces(owner, friend), shown);
    await owner.push({ ...home, shopName: "Home Run Ramen", updatedAt: minute(1) });
    assert.deepEqual(await sharedPlaces(friend, owner), shown);
  });

  it("has no place when 1.0.1 stored the home bowl", async (t) => {
    const folder = await scratchFolder(t);
    await cp(path.join(import.meta.dirname, STORED_BY_1_0_1), folder, { recursive: true });
    await writeFile(path.join(folder, "BACKUP"), "");
    await restoreBackup(server.context, folder, { replace: true });

    const [owner, friend] = [await join(server.url, "あき"), await join(server.url)];
    await befriend(owner, friend);
    const { lat, lng } = (await owner.pullAll()).find(({ shopName }) => shopName === "自宅");
    await owner.push(sampleRecord({ shopName: "Unmarked", isFavorite: true, lat, lng }));
    const places = await sharedPlaces(friend, owner);
    assert.deepEqual([places.自宅, places.Unmarked], [HIDDEN, HIDDEN]);
  });
});
