import express from "express";
import { MAX_BYTES, MAX_JSON_VALUES } from "../config/limits.js";
import { HttpError, tooLarge, unreadableEncoding } from "../errors/errors.js";

const CODES = {
  "any.required": "required",
  "string.empty": "required",
  "string.max": "too_long",
  "array.max": "too_many",
  "number.min": "out_of_range",
  "number.max": "out_of_range",
};

// Checks one of "params", "query" and "body", and adds its tidied values to `req.input`.
export const checkInput = (part, schema) => (req, _res, next) => {
  const { value, error } = schema.validate(req[part] ?? {}, { stripUnknown: { objects: true } });
  if (error) {
    const [{ type, path, message }] = error.details;
    throw new HttpError(400, CODES[type] ?? "invalid", message, path[0]);
  }
  req.input = { ...req.input, ...value };
  next();
};

// The body parsers would wait for the last byte before refusing.
export const refuseBodyOver = (limit) => (req, _res, next) =>
  next(req.get("Content-Length") > limit ? tooLarge(limit) : undefined);

const [QUOTE, BACKSLASH, COMMA, BRACKET, BRACE] = Buffer.from('"\\,[{');

const endOfText = (bytes, start) => {
  const { length } = bytes;
  let index = start + 1;
  while (index < length && bytes[index] !== QUOTE) index += bytes[index] === BACKSLASH ? 2 : 1;
  return index;
};

// JSON.parse cannot be interrupted, and its time and memory go by values and not by bytes.
const refuseManyValues = (_req, _res, bytes, charset) => {
  if (charset !== "utf-8") throw unreadableEncoding();
  let values = 0;
  for (let index = 0; index < bytes.length && values <= MAX_JSON_VALUES; index += 1) {
    const byte = bytes[index];
    if (byte === QUOTE) index = endOfText(bytes, index);
    else if (byte === COMMA || byte === BRACKET || byte === BRACE) values += 1;
  }
  if (values > MAX_JSON_VALUES) {
    throw new HttpError(413, "too_large", `The body has more than ${MAX_JSON_VALUES} values.`);
  }
};

// A compressed body is refused: a few kilobytes of it could stand for megabytes of work.
export const jsonBody = (schema, limit = MAX_BYTES.body) => [
  refuseBodyOver(limit),
  express.json({ limit, inflate: false, verify: refuseManyValues }),
  checkInput("body", schema),
];
