// What logging a bowl needs: its record, its photo, and the listed shops.
import { LIMITS } from "@ramen-log/domain/records/fields";
import { PHOTO_SIZES } from "@ramen-log/domain/records/photoSizes";
import { findQueryProblem, QUERY_LIMITS } from "@ramen-log/domain/text/query";
import Joi from "joi";
import { RECORDS_PER_PAGE } from "../config/limits.js";
import { uuid } from "./commonValidation.js";

// The records themselves are checked one by one later, so that a bad one spoils no other.
export const batchSchema = Joi.object({
  records: Joi.array().max(LIMITS.recordsPerBatch).required(),
  brief: Joi.boolean(),
});

export const pullSchema = Joi.object({
  since: Joi.string()
    .empty("")
    .pattern(/^[0-9a-f-]{36}\.\d{1,15}$/)
    .message('"since" must be a cursor from an earlier reply'),
  limit: Joi.number().integer().min(1).max(RECORDS_PER_PAGE.most).default(RECORDS_PER_PAGE.usual),
  brief: Joi.boolean(),
});

export const photoKeySchema = Joi.object({ key: uuid });

export const photoSizeSchema = Joi.object({
  size: Joi.string()
    .valid(...Object.keys(PHOTO_SIZES))
    .default("photo"),
});

const withinQueryLimits = (query, helpers) =>
  findQueryProblem(query) ? helpers.error("string.max") : query;

const degrees = (limit) => Joi.number().unsafe().min(-limit).max(limit);

export const placeSearchSchema = Joi.object({
  q: Joi.string()
    .trim()
    .when("lat", { is: Joi.exist(), then: Joi.allow(""), otherwise: Joi.required() })
    .custom(withinQueryLimits)
    .messages({
      "string.max": `"q" must be at most ${QUERY_LIMITS.characters} characters and ${QUERY_LIMITS.words} words`,
    }),
  lat: degrees(90),
  lng: degrees(180),
}).and("lat", "lng");
