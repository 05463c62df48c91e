import path from "node:path";
import express, { Router } from "express";
import serveCompressed from "express-static-gzip";
import { HttpError } from "../errors/errors.js";

// Expo puts a hash of the content in the name of every file in these folders.
const HASHED_FOLDERS = ["/_expo/static", "/assets"];
const HASHED_FILES = {
  index: false,
  enableBrotli: true,
  serveStatic: { immutable: true, maxAge: "1y", redirect: false },
};

const notBuilt = () =>
  new HttpError(404, "not_built", "The app is not built yet. Run npm run build.");

export const createWebAppRoutes = ({ appDir, sentryDsn }) => {
  const router = Router().get("/app-settings.json", (_req, res) => res.json({ sentryDsn }));
  for (const folder of HASHED_FOLDERS) {
    router.use(folder, serveCompressed(path.join(appDir, folder), HASHED_FILES));
  }
  return router.use(express.static(appDir, { redirect: false })).get(/^[^.]*$/, (_req, res, next) =>
    res.sendFile("index.html", { root: appDir }, (error) => {
      if (!error || error.code === "ECONNABORTED") return;
      next(error.code === "ENOENT" ? notBuilt() : error);
    }),
  );
};
