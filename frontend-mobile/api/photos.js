const PHOTO_TIMEOUT_MS = 120_000;

// `photo` and `thumbnail` are values for FormData: Blobs, or {uri, name, type} on a phone.
// With no `photo`, the server keeps an enlarged thumbnail until some device sends the whole.
export const uploadPhotoApi = (client, key, { photo, thumbnail }) => {
  const form = new FormData();
  if (photo) form.append("photo", photo);
  form.append("thumbnail", thumbnail);
  const params = photo ? {} : { size: "thumbnail" };
  return client.put(`/photos/${key}`, form, { params, timeout: PHOTO_TIMEOUT_MS });
};

export const downloadPhotoApi = (client, key, kind) =>
  client.get(`/photos/${key}`, {
    responseType: "arraybuffer",
    ...(kind === "thumbnail" ? { params: { size: kind } } : { timeout: PHOTO_TIMEOUT_MS }),
  });
