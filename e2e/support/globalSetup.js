import { ensureChromium } from "../../scripts/lib/chromium.js";
import { buildWebApp } from "../../scripts/lib/appBuild.js";

export default function globalSetup() {
  ensureChromium();
  buildWebApp();
}
