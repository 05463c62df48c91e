import { randomUUID } from "node:crypto";

import { openJournal } from "@/database/journal";
import { openSqlite } from "@/device/sqlite";
import { openAccountPhotos } from "@/photos/accountPhotos";

// A new account's journal and photos on the phone's own device files, with no server.
export const openPhotoAccount = async () => {
  const key = randomUUID();
  const journal = await openJournal(await openSqlite(key));
  return { key, journal, photos: openAccountPhotos({ accountKey: key, journal }) };
};
