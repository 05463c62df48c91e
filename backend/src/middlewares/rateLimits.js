import { rateLimit } from "express-rate-limit";
import { MINUTE_MS } from "../config/limits.js";
import { tooManyRequests } from "../errors/errors.js";

// These guard a process against load, so each process counts for itself.
const limitPerMinute = (options) =>
  rateLimit({
    windowMs: MINUTE_MS,
    standardHeaders: true,
    legacyHeaders: false,
    validate: false,
    handler: (req, _res, next) => next(tooManyRequests(req.rateLimit.resetTime)),
    ...options,
  });

export const limitRequests = (limit) =>
  limitPerMinute({ limit, keyGenerator: (req) => req.userId });

// Nobody is signed in yet, so this one counts by address.
export const limitFailedSignIns = () =>
  limitPerMinute({ limit: 100, skipSuccessfulRequests: true });

// For calls that a device makes after it has signed out.
export const limitCallsByAddress = () => limitPerMinute({ limit: 100 });
