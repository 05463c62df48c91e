import Joi from "joi";
import { shortList, uuid } from "./commonValidation.js";

const text = (maxLength) => Joi.string().max(maxLength).required();

export const signInStartSchema = Joi.object({
  nonce: Joi.string().hex().length(64).lowercase().required(),
  state: text(256),
  returnTo: text(512),
});

export const providerReturnSchema = Joi.object({
  state: text(4096),
  error: text(100).optional(),
  code: text(2048).when("error", { is: Joi.exist(), then: Joi.optional() }),
});

export const idTokenSchema = Joi.object({ idToken: text(8192), verifier: text(256) });

export const sessionIdSchema = Joi.object({ sessionId: uuid });

export const userIdsSchema = Joi.object({ userIds: shortList(uuid) });
