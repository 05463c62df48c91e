import Joi from "joi";
import { shortList, uuid } from "./commonValidation.js";

export const friendCodeSchema = Joi.object({ code: Joi.string().max(100).required() });

// isoDate() also rewrites the time in UTC, in which form times compare as text.
export const endingsSchema = Joi.object({
  endings: shortList(Joi.object({ id: uuid, endedAt: Joi.string().isoDate().required() })),
});
