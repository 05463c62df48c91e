// Signing in and out, and friendships.
import Joi from "joi";
import { uuid } from "./commonValidation.js";

const shortList = (item) => Joi.array().items(item).max(100).required();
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

export const proofsSchema = Joi.object({ proofs: shortList(Joi.string().max(512)) });

export const friendCodeSchema = Joi.object({ code: text(100) });

// isoDate() also rewrites the time in UTC, in which form times compare as text.
export const endingsSchema = Joi.object({
  endings: shortList(Joi.object({ id: uuid, endedAt: Joi.string().isoDate().required() })),
});
