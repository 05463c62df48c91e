// `code` names a message under "errors" in the locale files.
export class AppError extends Error {
  constructor(code, options) {
    super(code, options);
    this.name = "AppError";
    this.code = code;
  }
}

export class NewerDataError extends AppError {
  constructor() {
    super("newer_data");
  }
}

// `problems` is a list of {field, code}, as domain/ gives it.
export class InvalidBowlError extends AppError {
  constructor(problems) {
    super("invalid_bowl");
    this.problems = problems;
  }
}

// SQLite, IndexedDB and the two phone file systems each say it in their own words.
const FULL_DISK = /disk is full|SQLITE_FULL|Quota|ENOSPC|No space left|enough space|out of space/i;

export const errorCodeOf = (error) => {
  if (FULL_DISK.test(`${error?.name} ${error?.message}`)) return "disk_full";
  // A browser could not fetch a part of the app.
  if (error?.name === "AsyncRequireError") return "offline";
  return error instanceof AppError ? error.code : "unexpected";
};
