// node scripts/test.js all | quick | real DIR | install
import { buildWebApp } from "./lib/appBuild.js";
import { ensureChromium } from "./lib/chromium.js";
import { ensureInstalled } from "./lib/install.js";
import { fail, folderArgument } from "./lib/project.js";
import { browserTests, lint, nodeTests, phoneTests, summarise } from "./lib/testRunners.js";

const SUITES = {
  quick: () => [lint(), ...nodeTests({ real: false }), phoneTests()],
  all: () => {
    ensureChromium();
    buildWebApp();
    return [...SUITES.quick(), browserTests()];
  },
  real: (args) => {
    if (args.length !== 1) fail("Usage: npm run test:real -- DIR");
    process.env.REAL_DATA_DIR = folderArgument(args[0]);
    return [
      ...nodeTests({ real: true }),
      phoneTests(["--passWithNoTests", "test/phone/real/"]),
      browserTests(["e2e/real/"]),
    ];
  },
  install: (args) => {
    process.env.TEST_INSTALLS = "1";
    return [browserTests(["e2e/install/", ...args])];
  },
};

delete process.env.REAL_DATA_DIR;
ensureInstalled();
summarise(SUITES[process.argv[2]](process.argv.slice(3)));
