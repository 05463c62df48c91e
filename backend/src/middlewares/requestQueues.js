import pLimit from "p-limit";
import { MB } from "../config/limits.js";
import { tooManyRequests } from "../errors/errors.js";
import { createQueues } from "../utils/queues.js";

// For each user: how many requests of a kind are served at once, and how many may be open.
const KINDS = {
  noBody: { atOnce: 8, open: 500 },
  smallBody: { atOnce: 8, open: 250 },
  largeBody: { atOnce: 2, open: 20 },
};
const LARGE_BODY_BYTES = MB;
const LARGE_BODIES_OF_ALL_USERS = 8;
const STALLED_AFTER_MS = 30_000;
const RETRY_AFTER_MS = 5000;

const kindOf = (req) => {
  const length = req.get("Transfer-Encoding") ? Infinity : Number(req.get("Content-Length"));
  if (!length) return "noBody";
  return length > LARGE_BODY_BYTES ? "largeBody" : "smallBody";
};

const serve = (req, res, next) =>
  new Promise((resolve) => {
    // A reply that waits behind another on its connection gets no "close" of its own.
    const { socket } = req;
    if (socket.destroyed) return resolve();
    socket.once("close", resolve).setTimeout(STALLED_AFTER_MS);
    res.once("close", () => resolve(void socket.off("close", resolve)));
    next();
  });

// A body or a reply is held in memory for as long as its connection takes. One that waits its turn
// here has not been read yet, and so costs almost none.
export const queueRequests = () => {
  const queues = new Map(
    Object.entries(KINDS).map(([kind, { atOnce }]) => [kind, createQueues(atOnce)]),
  );
  const largeBodies = pLimit(LARGE_BODIES_OF_ALL_USERS);

  return (req, res, next) => {
    const kind = kindOf(req);
    const byUser = queues.get(kind);
    if (byUser.sizeOf(req.userId) >= KINDS[kind].open) {
      throw tooManyRequests(Date.now() + RETRY_AFTER_MS);
    }
    const turn = () => serve(req, res, next);
    return byUser.run(req.userId, kind === "largeBody" ? () => largeBodies(turn) : turn);
  };
};
