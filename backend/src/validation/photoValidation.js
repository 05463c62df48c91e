import { PHOTO_SIZES } from "@ramen-log/domain/records/photoSizes";
import Joi from "joi";
import { uuid } from "./commonValidation.js";

export const photoKeySchema = Joi.object({ key: uuid });

export const photoSizeSchema = Joi.object({
  size: Joi.string()
    .valid(...Object.keys(PHOTO_SIZES))
    .default("photo"),
});
