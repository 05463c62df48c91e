import { PRIVACY_TEXT } from "@ramen-log/domain/privacy/privacyText";
import { Router } from "express";
import { createHtmlPage, escapeHtml } from "../utils/replies.js";

const STYLE = `
main { max-width: 40rem; padding-top: 2rem; line-height: 1.7; }
h2 { margin: 2rem 0 0; font-size: 1.125rem; }
h2 ~ p { margin-top: 0.5rem; color: var(--text); }
a { display: inline-block; padding: 0.625rem 1.5rem 0.625rem 0; color: var(--accent); }`;

const LANGUAGE_LINKS =
  '<nav><a href="?lang=en" lang="en">English</a><a href="?lang=ja" lang="ja">日本語</a></nav>';

const renderPage = createHtmlPage(PRIVACY_TEXT, STYLE);
const element = (name, text) => `<${name}>${escapeHtml(text)}</${name}>`;

const renderPrivacy = ({ title, summary, sections }) =>
  [
    element("h1", title),
    element("p", summary),
    LANGUAGE_LINKS,
    ...Object.values(sections).flatMap(({ heading, paragraphs }) => [
      element("h2", heading),
      ...paragraphs.map((paragraph) => element("p", paragraph)),
    ]),
  ].join("\n");

// Plain HTML with no sign-in, as the stores and Google's consent screen want it.
export const createPrivacyRoutes = () =>
  Router().get("/privacy", (req, res) =>
    res.vary("Accept-Language").send(renderPage(req, renderPrivacy)),
  );
