import { createHash, randomUUID } from "node:crypto";

import { addBowl } from "@/database/bowls";
import { findDraft } from "@/database/drafts";
import { createPhotoStore } from "@/photos/photoStore";
import { AppError } from "@/utils/errors";

import { openMemoryJournal } from "./memoryJournal.js";

export const SHOT = { file: Buffer.from("a frame"), pixels: 12e6 };

export const pickOf = (bytes, name = "photo.jpg") => ({
  file: bytes,
  name,
  size: bytes.length,
  read: async () => bytes,
  discard: () => {},
});

// Resolves to the batch once it is at `stage`.
export const reachStage = ({ progress }, stage) =>
  new Promise((resolve) => {
    const check = ({ batch }) => batch?.stage === stage && resolve(batch);
    progress.subscribe(check);
    check(progress.getState());
  });

export const runBatch = (photos, picks) => {
  photos.startBatch(picks, "none");
  return reachStage(photos, "ended");
};

// A promise that the test settles, to hold a step while something else happens.
export const gate = () => {
  let open;
  const passed = new Promise((resolve) => (open = resolve));
  return { passed, open };
};

// A real journal, with folders in memory and "JPEGs" that state how they were drawn.
// `start` opens the app on them; its `before(step)` may delay or fail each step on the device.
export const openPhotoRig = async () => {
  const journal = await openMemoryJournal();
  const disk = new Map();
  const namesIn = (folder) =>
    [...disk.keys()].filter((path) => path.startsWith(folder)).map((path) => path.split("/")[1]);

  const start = ({ before = () => {}, download } = {}) => {
    const step =
      (name, act) =>
      async (...args) => {
        await before(name);
        return act(...args);
      };
    const openFolder = (folder) => {
      const put = (name, bytes) => void disk.set(`${folder}/${name}`, bytes);
      const get = async (name) => disk.get(`${folder}/${name}`);
      return {
        write: step("write", put),
        adopt: step("adopt", put),
        has: async (name) => disk.has(`${folder}/${name}`),
        read: get,
        file: get,
        uri: async (name) => `${folder}/${name}`,
        remove: step("remove", (name) => disk.delete(`${folder}/${name}`)),
        names: step("names", () => namesIn(folder)),
        erase: async () => namesIn(folder).forEach((name) => disk.delete(`${folder}/${name}`)),
      };
    };
    const openPicture = step("decode", (file) => {
      if (!file) throw new AppError("photo_unreadable");
      const draw = async ({ sizes, ...order }) => sizes.map((size) => ({ file, size, ...order }));
      return { width: 4000, height: 3000, draw, close: () => {} };
    });
    const fingerprintOf = async (bytes) => createHash("sha256").update(bytes).digest("hex");
    return createPhotoStore({
      journal: { ...journal, transaction: step("transaction", journal.transaction) },
      download,
      device: { openFolder, openPicture, fingerprintOf, newId: randomUUID, newBowlId: randomUUID },
    });
  };

  const contentOf = async (draftId) => (await findDraft(journal, draftId)).content;

  return {
    journal,
    disk,
    start,
    namesIn,
    contentOf,
    draftIds: async () => (await journal.query("SELECT id FROM drafts")).map(({ id }) => id),
    discard: (id) => journal.query("DELETE FROM drafts WHERE id = ?", [id]),
    save: async (id) => {
      const content = await contentOf(id);
      await journal.transaction(async (tx) => {
        await addBowl(tx, id, { ...content, shopName: "月影", stars: 4 });
        await tx.query("DELETE FROM drafts WHERE id = ?", [id]);
      });
    },
  };
};
