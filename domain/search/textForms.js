import { FIELDS, SEARCHED_FIELDS } from "../records/fields.js";
import { foldText } from "../text/fold.js";
import { loosen, loosenName } from "../text/loosen.js";
import { respell } from "../text/terms.js";

// A field that may be longer than this holds sentences.
const LONGEST_NAME = 200;

const scopeOf = (field) => {
  if (field.startsWith("shop")) return "shop";
  return FIELDS[field].maxLength > LONGEST_NAME ? "prose" : "label";
};

// The searched fields that users type, as {field, scope}. Shops and labels, such as a dish or a
// tag, are names: only they are matched across spaces and by guessed readings.
export const TEXT_FIELDS = SEARCHED_FIELDS.filter((field) => field !== "soupType").map((field) => ({
  field,
  scope: scopeOf(field),
}));

// Search reads a text in three forms: {folded, loosened, respelled}. The last two hold only what
// the one before lacks. A folded name has a space at each end, so that words have edges there too.
export const nameForms = (name) => {
  const folded = foldText(name).replace(/\s/g, " ");
  const loosened = loosenName(folded);
  const respelled = loosenName(respell(folded));
  return {
    folded: ` ${folded} `,
    loosened: loosened === folded ? "" : loosened,
    respelled: respelled === loosened ? "" : respelled,
  };
};

const newRuns = (text, known) =>
  text === known
    ? ""
    : text
        .split(/\s/)
        .filter((run) => !known.includes(run))
        .join(" ");

export const proseForms = (text) => {
  const folded = foldText(text);
  const loosened = loosen(folded);
  const respelled = respell(folded);
  return {
    folded,
    loosened: newRuns(loosened, folded),
    respelled: respelled === folded ? "" : newRuns(loosen(respelled), loosened),
  };
};
