import { buildWebApp } from "./lib/webBuild.js";

buildWebApp();
