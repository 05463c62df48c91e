import { buildWebApp } from "./lib/appBuild.js";

buildWebApp();
await import("./backend.js");
