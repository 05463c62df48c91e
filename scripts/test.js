import { buildWebApp } from "./lib/appBuild.js";
import { ensureChromium } from "./lib/chromium.js";
import { browserTests, lint, nodeTests, phoneTests, summarise } from "./lib/testRunners.js";

delete process.env.REAL_DATA_DIR;
ensureChromium();
buildWebApp();
summarise([lint(), ...nodeTests({ real: false }), phoneTests(), browserTests()]);
