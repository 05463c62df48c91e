import { ensureInstalled } from "./lib/install.js";
import { fail, folderArgument } from "./lib/project.js";
import { browserTests, nodeTests, phoneTests, summarise } from "./lib/testRunners.js";

if (process.argv.length !== 3) fail("Usage: npm run test:real -- DIR");
process.env.REAL_DATA_DIR = folderArgument(process.argv[2]);
ensureInstalled();
summarise([
  ...nodeTests({ real: true }),
  phoneTests(["--passWithNoTests", "test/phone/real/"]),
  browserTests(["e2e/real/"]),
]);
