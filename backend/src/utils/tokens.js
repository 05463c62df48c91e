import { createHmac } from "node:crypto";
import jwt from "jsonwebtoken";

// The purpose keeps a token made for one job from passing as another.
export const signToken = (secret, purpose, claims, lifeMs) =>
  jwt.sign(claims, secret, { audience: purpose, expiresIn: lifeMs / 1000 });

// Gives null unless this server signed the token for that purpose.
export const readToken = (secret, purpose, token) => {
  try {
    const options = { audience: purpose, algorithms: ["HS256"], ignoreExpiration: true };
    const claims = jwt.verify(token, secret, options);
    return { ...claims, isExpired: claims.exp * 1000 <= Date.now() };
  } catch {
    return null;
  }
};

export const deriveBytes = (secret, ...parts) =>
  createHmac("sha256", secret).update(JSON.stringify(parts)).digest();
