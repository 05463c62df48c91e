import { LIMITS } from "@ramen-log/domain/records/fields";
import Joi from "joi";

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
  brief: Joi.boolean(),
});
