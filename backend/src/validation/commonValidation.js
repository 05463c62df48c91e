import { PHOTO_SIZES } from "@ramen-log/domain/records/photoSizes";
import { isUuid } from "@ramen-log/domain/records/validation";
import Joi from "joi";

export const uuid = Joi.string()
  .required()
  .custom((value, helpers) => (isUuid(value) ? value : helpers.error("string.guid")))
  .messages({ "string.guid": "{{#label}} must be a UUID in lower case" });

export const shortList = (item) => Joi.array().items(item).max(100).required();

export const idSchema = Joi.object({ id: uuid });

export const photoKeySchema = Joi.object({ key: uuid });

export const photoSizeSchema = Joi.object({
  size: Joi.string()
    .valid(...Object.keys(PHOTO_SIZES))
    .default("photo"),
});
