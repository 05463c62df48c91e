import { PHOTO_SIZES } from "@ramen-log/domain/records/photoSizes";
import multer from "multer";
import { MAX_BYTES } from "../config/limits.js";
import { HttpError, tooLarge } from "../errors/errors.js";
import { refuseBodyOver } from "./checkInput.js";

const KINDS = Object.keys(PHOTO_SIZES);

const readParts = multer({ limits: { fileSize: MAX_BYTES.photo, fields: 0 } }).fields(
  KINDS.map((name) => ({ name, maxCount: 1 })),
);

const refusalFor = ({ code, field }) =>
  code === "LIMIT_FILE_SIZE"
    ? tooLarge(MAX_BYTES.photo, field)
    : new HttpError(400, "malformed", 'Send the files "photo" and "thumbnail" as multipart data.');

// Sets `req.pictures` to the bytes of each kind that was sent.
export const photoUpload = [
  refuseBodyOver(KINDS.length * MAX_BYTES.photo),
  (req, res, next) =>
    readParts(req, res, (error) => {
      if (error) return next(refusalFor(error));
      req.pictures = Object.fromEntries(KINDS.map((kind) => [kind, req.files?.[kind]?.[0].buffer]));
      next();
    }),
];
