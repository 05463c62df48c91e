import { rateLimit } from "express-rate-limit";
import { HOUR_MS, MINUTE_MS } from "../config/limits.js";
import { HttpError } from "../errors/errors.js";

const byUser = (req) => req.userId;

const limiter = (options) =>
  rateLimit({
    standardHeaders: true,
    legacyHeaders: false,
    validate: false,
    handler: (_req, _res, next) =>
      next(new HttpError(429, "rate_limited", "Too many requests. Wait, then try again.")),
    ...options,
  });

export const limitRequests = (limit) =>
  limiter({ limit, windowMs: MINUTE_MS, keyGenerator: byUser });

// Nobody is signed in yet, so this one counts by address.
export const limitFailedSignIns = () =>
  limiter({ limit: 100, windowMs: MINUTE_MS, skipSuccessfulRequests: true });

export const limitCodeGuesses = () =>
  limiter({
    limit: 20,
    windowMs: HOUR_MS,
    keyGenerator: byUser,
    skipSuccessfulRequests: true,
    requestWasSuccessful: (_req, res) => res.statusCode !== 404,
  });
