import { createHtmlPage, escapeHtml } from "../utils/replies.js";
import { PAGE_TEXT } from "./pageText.js";

const STYLE = `
label { display: block; margin: 1.5rem 0 0.375rem; font-weight: 600; }
input, button, a { display: block; width: 100%; padding: 0.75rem; font: inherit; }
input { border: 1px solid var(--muted); border-radius: 7px; background: none; color: inherit; }
input + p { margin-top: 0.375rem; font-size: 0.875rem; }
[aria-invalid] { border-color: var(--error); }
[role="alert"] { color: var(--error); }
button, a { border: 0; border-radius: 12px; font-weight: 600; text-align: center; cursor: pointer; }
button { margin: 1.5rem 0 0.5rem; background: var(--accent); color: var(--on-accent); }
a { color: var(--accent); text-decoration: none; }
button:active, a:active { opacity: 0.7; }
:focus-visible { outline: 2px solid var(--accent); outline-offset: 2px; }`;

const renderPage = createHtmlPage(PAGE_TEXT, STYLE);

const renderField = ({ name, label, attributes, hint = "", error }) => `
<label for="${name}">${label}</label>
<input id="${name}" name="${name}" ${attributes} required aria-describedby="${name}-note"
  ${error ? 'aria-invalid="true"' : ""}>
<p id="${name}-note" ${error ? 'role="alert"' : ""}>${error ?? hint}</p>`;

// `problems` gives a key of PAGE_TEXT for each field at fault.
export const renderNamePage = (req, { name = "", problems = {} } = {}) =>
  renderPage(req, (text) => {
    const address = escapeHtml(req.baseUrl + req.path);
    const nameField = renderField({
      name: "name",
      label: text.name,
      attributes: `value="${escapeHtml(name)}" autocomplete="nickname" autocapitalize="none" autofocus`,
      error: text[problems.name],
    });
    const codeField = renderField({
      name: "pairingCode",
      label: text.pairingCode,
      attributes: 'inputmode="numeric" autocomplete="one-time-code"',
      hint: text.pairingHint,
      error: text[problems.pairingCode],
    });
    return `<h1>${text.title}</h1><p>${text.intro}</p>
<form method="post" action="${address}">${nameField}${req.isLocal ? "" : codeField}
<button type="submit">${text.submit}</button></form>
<a href="${address}/cancel">${text.cancel}</a>`;
  });

export const renderExpiredPage = (req) =>
  renderPage(req, (text) => `<h1>${text.expiredTitle}</h1><p>${text.expiredHint}</p>`);
