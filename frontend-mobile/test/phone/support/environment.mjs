import { createRequire } from "node:module";

import ReactNativeEnvironment from "@react-native/jest-preset/jest/react-native-env.js";
import loadSqlite from "@sqlite.org/sqlite-wasm";
import sharp from "sharp";

import { createBrowser } from "../../../../backend/test/support/browser.js";
import { bowlPicture } from "../../../../e2e/support/bowlPicture.js";
import * as pictures from "../../../../e2e/support/testPictures.js";

const require = createRequire(import.meta.url);
let canvasKitLoaded;

// `host` gives tests and fakes the real things that cannot load inside Jest's sandbox.
export default class PhoneEnvironment extends ReactNativeEnvironment {
  #timers = [];

  async setup() {
    await super.setup();
    this.#noteTimers();
    canvasKitLoaded ??= require("canvaskit-wasm/bin/full/canvaskit")();
    this.global.CanvasKit = await canvasKitLoaded;
    this.global.host = {
      bowlPicture,
      pictures,
      sharp,
      loadSqlite,
      fetch,
      FormData,
      Blob,
      appConfig: JSON.stringify(require("../../../app.config.js")),
      answerSignInPage: async (url, name) => {
        const browser = createBrowser();
        const { returnTo, outcome } = await browser.visit((await browser.visit(url)).url, { name });
        return `${returnTo}#${new URLSearchParams(outcome)}`;
      },
      startServer: async (env) =>
        (await import("../../../../e2e/support/server.js")).startScratchServer(env),
      openApiAccount: async (url, name) =>
        (await import("../../../../e2e/support/account.js")).openApiAccount(url, name),
    };
  }

  // An app never exits, so it leaves timers running, such as the query cache's.
  #noteTimers() {
    this.global.setTimeout = (...args) => {
      const timer = setTimeout(...args);
      this.#timers.push(timer);
      return timer;
    };
  }

  async teardown() {
    this.#timers.forEach(clearTimeout);
    await super.teardown();
  }
}
