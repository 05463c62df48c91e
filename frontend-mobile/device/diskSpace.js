import { Paths } from "expo-file-system";

import { AppError } from "@/utils/errors";

// More than the largest file that making a photo writes.
const NEEDED_BYTES = 16 * 1024 * 1024;

// Asked before writing, since a write cannot be trusted to say so: iOS words its error in the
// user's language, and Android can leave half a picture with no error at all.
export const requireDiskSpace = () => {
  if (Paths.availableDiskSpace < NEEDED_BYTES) throw new AppError("disk_full");
};
