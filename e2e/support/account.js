import { randomUUID } from "node:crypto";

import { PHOTO_SIZES } from "@ramen-log/domain/records/photoSizes";
import { LIMITS, tidyContent } from "@ramen-log/domain/records/fields";
import { createRecord } from "@ramen-log/domain/records/versions";
import sharp from "sharp";

import { signIn } from "../../backend/test/support/signIn.js";
import { bowlPicture } from "./bowlPicture.js";

const HOUR_MS = 3_600_000;
const formsByPicture = new WeakMap();

const makePhotoForm = async (picture) => {
  const form = new FormData();
  for (const [kind, size] of Object.entries(PHOTO_SIZES)) {
    const jpeg = await sharp(picture).autoOrient().resize(size).jpeg().toBuffer();
    form.append(kind, new Blob([jpeg], { type: "image/jpeg" }), `${kind}.jpg`);
  }
  return form;
};

const photoForm = (picture) => {
  if (!formsByPicture.has(picture)) formsByPicture.set(picture, makePhotoForm(picture));
  return formsByPicture.get(picture);
};

// A signed-in user of the API, as another device of theirs would be.
export const openApiAccount = async (url, name) => {
  const { token, user } = await signIn(url, name);

  const call = async (method, route, body) => {
    const isJson = body !== undefined && !(body instanceof FormData);
    const response = await fetch(new URL(route, url), {
      method,
      headers: {
        authorization: `Bearer ${token}`,
        ...(isJson && { "content-type": "application/json" }),
      },
      body: isJson ? JSON.stringify(body) : body,
    });
    const reply = await response.json();
    if (!response.ok) throw new Error(`${method} ${route}: ${response.status} ${reply.code}`);
    return reply.data;
  };

  const uploadPhoto = async (picture) => {
    const photoKey = randomUUID();
    await call("PUT", `/photos/${photoKey}`, await photoForm(picture));
    return photoKey;
  };

  // `photo` is true for a drawn bowl, or a picture's bytes. Without dates, the first is the newest.
  const addBowls = async (bowls) => {
    const now = new Date();
    const records = [];
    for (const [index, { photo, id = randomUUID(), ...fields }] of bowls.entries()) {
      const picture = photo === true ? await bowlPicture(fields) : photo;
      const content = tidyContent({
        shopName: `Shop ${index + 1}`,
        stars: 4,
        eatenAt: new Date(now - (index + 1) * HOUR_MS).toISOString(),
        eatenOffset: 540,
        ...fields,
        ...(picture && { photoKey: await uploadPhoto(picture) }),
      });
      records.push(createRecord(id, content, now.toISOString()));
    }
    for (let start = 0; start < records.length; start += LIMITS.recordsPerBatch) {
      const batch = records.slice(start, start + LIMITS.recordsPerBatch);
      const { rejected } = await call("PUT", "/records", { records: batch });
      if (rejected.length > 0) throw new Error(`Bowls rejected: ${JSON.stringify(rejected)}`);
    }
    return records;
  };

  const listBowls = async (since) => {
    const page = await call(
      "GET",
      since ? `/records?${new URLSearchParams({ since })}` : "/records",
    );
    const bowls = page.records.filter((record) => !record.deletedAt);
    return page.more ? [...bowls, ...(await listBowls(page.cursor))] : bowls;
  };

  const readPhoto = async (photoKey, kind = "photo") => {
    const route = `/photos/${photoKey}${kind === "thumbnail" ? "?size=thumbnail" : ""}`;
    const response = await fetch(new URL(route, url), {
      headers: { authorization: `Bearer ${token}` },
    });
    if (!response.ok) throw new Error(`GET ${route}: ${response.status}`);
    return Buffer.from(await response.arrayBuffer());
  };

  const befriend = async (other) => {
    await call("POST", "/friends/request", { code: other.user.friendCode });
    await other.call("POST", `/friends/${user.id}/accept`);
  };

  return { token, user, call, addBowls, listBowls, readPhoto, befriend };
};
