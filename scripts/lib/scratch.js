import { mkdtempSync, rmSync } from "node:fs";
import os from "node:os";
import path from "node:path";

let root;

// A new empty folder that goes away with this process.
export const scratchFolder = () => {
  if (!root) {
    root = mkdtempSync(path.join(os.tmpdir(), "ramen-log-"));
    process.once("exit", () => rmSync(root, { recursive: true, force: true, maxRetries: 3 }));
  }
  return mkdtempSync(root + path.sep);
};
