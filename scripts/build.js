import { buildWebApp } from "./lib/appBuild.js";

buildWebApp();
