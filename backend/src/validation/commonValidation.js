import { isUuid } from "@ramen-log/domain/records/validation";
import Joi from "joi";

export const uuid = Joi.string()
  .required()
  .custom((value, helpers) => (isUuid(value) ? value : helpers.error("string.guid")))
  .messages({ "string.guid": "{{#label}} must be a UUID in lower case" });

export const idSchema = Joi.object({ id: uuid });
