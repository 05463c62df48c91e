import { register } from "node:module";

register("./resolveHooks.js", import.meta.url);
