import { ensureChromium } from "../../scripts/lib/chromium.js";
import { bundleWebApp } from "../../scripts/lib/appBuild.js";

export default function globalSetup() {
  ensureChromium();
  bundleWebApp();
}
