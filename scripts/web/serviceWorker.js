// node scripts/web/serviceWorker.js DIR writes DIR/sw.js, which keeps the web build in DIR for use
// with no signal. It answers nothing else: the API and the sign-in pages always go to the server.
import path from "node:path";

import { generateSW } from "workbox-build";

import { fail } from "../lib/project.js";

const folder = process.argv[2];

const { warnings } = await generateSW({
  swDest: path.join(folder, "sw.js"),
  globDirectory: folder,
  globPatterns: ["**/*"],
  globIgnores: ["**/*.br", "metadata.json"],
  maximumFileSizeToCacheInBytes: 32 * 1024 * 1024,
  // These names hold a hash, so the copies that the page has just downloaded will do.
  dontCacheBustURLsMatching: /^(_expo\/static|assets)\//,
  navigateFallback: "index.html",
  navigateFallbackAllowlist: [/^\/(camera)?(\?|$)/],
  // The first visit works offline with no reload. A later release waits for the page's message.
  clientsClaim: true,
  skipWaiting: false,
  inlineWorkboxRuntime: true,
  babelPresetEnvTargets: ["safari >= 17"],
  mode: "production",
  sourcemap: false,
});
// A warning means that a file was left out.
if (warnings.length > 0) fail(warnings.join("\n"));
