import { randomUUID } from "node:crypto";

import { addBowl, findBowl } from "@/database/bowls";
import { addDraft, changeDraft, findDraft, valuesOf } from "@/database/drafts";
import { addFix, beginEdit, saveDraft } from "@/database/draftSteps";
import { askingWhereIAm, pickingPhoto, takingShot } from "@/utils/draftEvidence";
import { placeFrom } from "@/utils/draftPlace";

import { openMemoryJournal } from "./memoryJournal.js";

const exactly = (lat, lng) => placeFrom({ lat, lng });

export const SHIBUYA = exactly(35.661, 139.701);
export const HARAJUKU = exactly(35.669, 139.703);
export const TOKYO = exactly(35.6812, 139.7671);
export const YOKOHAMA = exactly(35.4658, 139.6223);
export const NAGOYA = exactly(35.1709, 136.8815);
export const OSAKA = exactly(34.7025, 135.4959);

export const STARTER_LISTING = {
  ...SHIBUYA,
  shopName: "一蘭 渋谷店",
  shopReading: "いちらん しぶやてん",
  placeId: "starter",
  placeIsApproximate: true,
};
export const IMPORTED_LISTING = { ...NAGOYA, shopName: "麺屋 はなび", placeId: "imported" };
export const OWN_SHOP = {
  ...TOKYO,
  shopName: "Nagi",
  soupType: "shoyu",
  soupTags: ["煮干し"],
  isOwn: true,
};

export const journal = await openMemoryJournal();
export const run = (step, ...rest) => journal.transaction((tx) => step(tx, ...rest));

let lastMoment = 0;
const nextMoment = () =>
  new Date((lastMoment = Math.max(lastMoment + 1, Date.now()))).toISOString();

// What the user and the phone can do to one stored draft. A step that begins a search for a fix
// resolves to the function that delivers one.
const controlsOf = (id) => {
  const values = async () => valuesOf(await findDraft(journal, id));
  const change = (changes) => run(changeDraft, id, changes);
  const search =
    (requestedAt) =>
    ({ lat, lng }, accuracy = 10) =>
      run(addFix, id, { requestedAt, lat, lng, accuracy });
  const bowl = () => findBowl(journal, id);
  return {
    id,
    values,
    change,
    bowl,
    place: async () => placeFrom(await values()),
    locate: async () => search((await values()).evidence.begun.eatenAt),
    shoot: async () => {
      const time = { eatenAt: nextMoment(), eatenOffset: 540 };
      await change({ photoKey: randomUUID(), ...takingShot((await values()).evidence, time) });
      return search(time.eatenAt);
    },
    pickPhoto: (details) => change({ photoKey: randomUUID(), ...pickingPhoto(details) }),
    askWhereIAm: async () => {
      const requestedAt = nextMoment();
      await change(askingWhereIAm((await values()).evidence, requestedAt));
      return search(requestedAt);
    },
    save: async () => {
      const { shopName, stars } = await values();
      const required = { ...(!shopName && { shopName: "月影" }), ...(!stars && { stars: 4 }) };
      await run(saveDraft, id, required);
      return bowl();
    },
  };
};

export const newDraft = async (origin = "camera", content = {}) => {
  const id = randomUUID();
  await run(addDraft, { id, origin, content });
  return controlsOf(id);
};

export const editOfBowl = async (fields) => {
  const id = randomUUID();
  const eatenAt = "2026-03-01T03:00:00.000Z";
  await run(addBowl, id, { shopName: "月影", stars: 3, eatenAt, ...fields });
  await run(beginEdit, await findBowl(journal, id));
  return controlsOf(id);
};
