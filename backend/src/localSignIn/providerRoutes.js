import { isStorableText } from "@ramen-log/domain/text/length";
import express, { Router } from "express";
import { errors } from "oidc-provider";
import { MAX_BYTES } from "../config/limits.js";
import { MAX_NAME_LENGTH, localSubjectOf } from "../utils/subjects.js";
import { renderExpiredPage, renderNamePage } from "./page.js";
import { createProvider } from "./provider.js";

const findNameProblem = (name) => {
  if (!name.trim()) return "nameRequired";
  return name.length > MAX_NAME_LENGTH || !isStorableText(name) ? "nameInvalid" : undefined;
};

const explainExpiry = (error, req, res, next) =>
  error instanceof errors.SessionNotFound
    ? res.status(400).send(renderExpiredPage(req))
    : next(error);

export const createProviderRoutes = (client, pairing) => {
  const provider = createProvider(client);

  const requireAttempt = async (req, res, next) => {
    await provider.interactionDetails(req, res);
    res.set("Cache-Control", "no-store");
    next();
  };

  const submitName = (req, res) => {
    const name = String(req.body?.name ?? "");
    const problems = {
      name: findNameProblem(name),
      pairingCode: req.isLocal ? undefined : pairing.findProblem(String(req.body?.pairingCode)),
    };
    if (problems.name || problems.pairingCode) {
      return res.status(400).send(renderNamePage(req, { name, problems }));
    }
    const login = { accountId: localSubjectOf(name), remember: false };
    return provider.interactionFinished(req, res, { login, select_account: {} });
  };

  const cancel = (req, res) => provider.interactionFinished(req, res, { error: "access_denied" });

  return Router()
    .use("/name", requireAttempt)
    .get("/name/:uid", (req, res) => res.send(renderNamePage(req)))
    .post("/name/:uid", express.urlencoded({ limit: MAX_BYTES.body }), submitName)
    .get("/name/:uid/cancel", cancel)
    .use(provider.callback(), explainExpiry);
};
