// The two forms of reply: the API's JSON envelope, and the server's own HTML pages.

export const sendData = (res, message, data = null) => res.json({ status: 200, message, data });

export const sendRefusal = (res, { status, message, code, field }) =>
  res.status(status).json({ status, message, data: null, code, field });

const BASE_STYLE = `
:root { color-scheme: light dark; --page: #fff; --text: #11181c; --muted: #5f676c;
  --accent: #14709a; --on-accent: #fff; --error: #b3261e; }
@media (prefers-color-scheme: dark) { :root { --page: #121212; --text: #e6e6e6; --muted: #a5aaae;
  --accent: #4bb6e4; --on-accent: #11181c; --error: #ffb4ab; } }
* { box-sizing: border-box; }
body { margin: 0; background: var(--page); color: var(--text); font: 1rem/1.5 system-ui, sans-serif; }
main { max-width: 26rem; margin: 0 auto; padding: 9vh 1.5rem 2rem; }
h1 { margin: 0.25rem 0 0.5rem; font-size: 1.75rem; line-height: 1.25; }
p { margin: 0; color: var(--muted); }
.product { color: var(--accent); font-weight: 600; }`;

export const escapeHtml = (text) => text.replace(/[&<>"']/g, (mark) => `&#${mark.charCodeAt(0)};`);

// `texts` holds the page's words by language, each with a `title`. `?lang=` overrules the browser.
export const createHtmlPage = (texts, style) => (req, renderMain) => {
  const languages = Object.keys(texts);
  const chosen = languages.find((name) => name === req.query.lang);
  const language = chosen || req.acceptsLanguages(...languages) || "en";
  const text = texts[language];
  return `<!doctype html>
<html lang="${language}">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${text.title} · Ramen Tasting Log</title>
<style>${BASE_STYLE}${style}</style>
</head>
<body><main><p class="product">Ramen Tasting Log</p>${renderMain(text)}</main></body>
</html>`;
};
