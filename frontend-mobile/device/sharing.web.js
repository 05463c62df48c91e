// A browser may ask before it starts a download, and needs the address until then.
const ADDRESS_LIFE_MS = 10 * 60_000;

// `file` is a Blob.
export const saveFile = async ({ file, name }) => {
  const href = URL.createObjectURL(file);
  Object.assign(document.createElement("a"), { href, download: name }).click();
  setTimeout(() => URL.revokeObjectURL(href), ADDRESS_LIFE_MS);
};

export const shareFile = async ({ file, name, mimeType }) => {
  const files = [new File([file], name, { type: mimeType })];
  if (!navigator.canShare?.({ files })) return saveFile({ file, name });
  // AbortError is the user closing the sheet.
  await navigator
    .share({ files })
    .catch((error) => error.name === "AbortError" || saveFile({ file, name }));
};

// Each piece becomes a Blob at once, which the browser keeps outside the page's memory.
export const createOutgoingFile = (_name, mimeType) => {
  const pieces = [];
  return {
    write: (bytes) => pieces.push(new Blob([bytes])),
    finish: () => new Blob(pieces.splice(0), { type: mimeType }),
    discard: () => pieces.splice(0),
  };
};
