const pickOf = (file) => ({
  file,
  name: file.name,
  size: file.size,
  read: async () => new Uint8Array(await file.arrayBuffer()),
  discard: () => {},
});

// expo-image-picker would load every picked photo at once, and it refuses HEIC.
export const pickPhotos = (limit) =>
  new Promise((resolve) => {
    const input = Object.assign(document.createElement("input"), {
      type: "file",
      accept: "image/*,.heic,.heif",
      multiple: limit > 1,
      hidden: true,
    });
    input.onchange = input.oncancel = () => {
      input.remove();
      resolve([...input.files].map(pickOf));
    };
    document.body.append(input);
    input.click();
  });

export const takeInterruptedPicks = async () => [];

export const saveToLibrary = async (uri) =>
  Object.assign(document.createElement("a"), { href: uri, download: "ramen.jpg" }).click();
