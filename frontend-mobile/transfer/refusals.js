import { AppError } from "@/utils/errors";

const MB = 2 ** 20;

// Photos do not shrink in a zip, so `growthMb` leaves room for an export of any size.
export const FILE_LIMITS = {
  sheetMb: 20,
  rows: 50_000,
  columns: 100,
  entryMb: 100,
  growthMb: 200,
  photoMb: 5,
};

// `code` names a message under "errors" in transfer.json, and `details` fill its blanks.
export class FileError extends AppError {
  constructor(code, details = {}) {
    super(code);
    this.details = details;
  }
}

export const requireAtMost = (bytes, limitMb, code, details) => {
  if (bytes > limitMb * MB) throw new FileError(code, { ...details, limit: limitMb });
};
