// node scripts/web/compress.js DIR writes a Brotli copy beside each large file that has none.
// The server could not afford this level for each request.
import { existsSync } from "node:fs";
import { readFile, rename, writeFile } from "node:fs/promises";
import { promisify } from "node:util";
import { brotliCompress } from "node:zlib";

import { filesIn } from "../lib/project.js";

const HASHED_AND_COMPRESSIBLE = /[0-9a-f]{32}\.(css|js|ttf|wasm)$/;

const files = filesIn(process.argv[2], /^\./).filter(
  (file) => HASHED_AND_COMPRESSIBLE.test(file) && !existsSync(`${file}.br`),
);
if (files.length > 0) console.error("Compressing the app.");

await Promise.all(
  files.map(async (file) => {
    await writeFile(`${file}.part`, await promisify(brotliCompress)(await readFile(file)));
    await rename(`${file}.part`, `${file}.br`);
  }),
);
