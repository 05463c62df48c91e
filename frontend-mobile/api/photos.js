const PHOTO_TIMEOUT_MS = 120_000;

// `photo` and `thumbnail` are values for FormData: Blobs, or {uri, name, type} on a phone.
export const uploadPhotoApi = (client, key, { photo, thumbnail }) => {
  const form = new FormData();
  form.append("photo", photo);
  form.append("thumbnail", thumbnail);
  return client.put(`/photos/${key}`, form, { timeout: PHOTO_TIMEOUT_MS });
};

export const downloadPhotoApi = (client, key, kind) =>
  client.get(`/photos/${key}`, {
    responseType: "arraybuffer",
    ...(kind === "thumbnail" ? { params: { size: kind } } : { timeout: PHOTO_TIMEOUT_MS }),
  });
