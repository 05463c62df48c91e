import { ensureInstalled } from "./lib/install.js";
import { browserTests, summarise } from "./lib/testRunners.js";

process.env.TEST_INSTALLS = "1";
ensureInstalled();
summarise([browserTests(["e2e/install/", ...process.argv.slice(2)])]);
