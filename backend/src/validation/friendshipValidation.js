import Joi from "joi";

export const friendCodeSchema = Joi.object({ code: Joi.string().max(100).required() });
