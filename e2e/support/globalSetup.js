import { ensureChromium } from "../../scripts/lib/chromium.js";
import { buildWebApp } from "../../scripts/lib/webBuild.js";

export default function globalSetup() {
  ensureChromium();
  buildWebApp();
}
