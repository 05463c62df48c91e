import { isCutShort } from "@/photos/cutShort";
import { AppError } from "@/utils/errors";

export const PHOTO_LIMITS = { bytes: 100 * 1024 * 1024, pixels: 250_000_000, batch: 2000 };

export const loadMetadataReader = () =>
  import("@/photos/metadata").catch((cause) => {
    throw new AppError("photo_tools_missing", { cause });
  });

// A picked file's metadata and fingerprint. A bad one is refused before any pixel is decoded.
export const inspectPick = async (pick, fingerprintOf) => {
  if (pick.size > PHOTO_LIMITS.bytes) throw new AppError("photo_too_big");
  const { readMetadata } = await loadMetadataReader();
  const bytes = await pick.read();
  const metadata = await readMetadata(bytes, pick.name);
  if (metadata.pixels > PHOTO_LIMITS.pixels) throw new AppError("photo_too_many_pixels");
  if (isCutShort(bytes, metadata.type)) throw new AppError("photo_cut_short");
  return { ...metadata, fingerprint: await fingerprintOf(bytes) };
};
