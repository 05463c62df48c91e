import express from "express";
import { MAX_BYTES } from "../config/limits.js";
import { HttpError, tooLarge } from "../errors/errors.js";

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

export const jsonBody = (schema, limit = MAX_BYTES.body) => [
  refuseBodyOver(limit),
  express.json({ limit }),
  checkInput("body", schema),
];
