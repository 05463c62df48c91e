import { Converter } from "opencc-js";

const [FIRST_KANJI, LAST_KANJI] = [0x4e00, 0x9fff];

// {old form: today's form}, from OpenCC: 濱 is now written 浜.
export default () => {
  const toJapanese = Converter({ from: "t", to: "jp" });
  const forms = {};
  for (let code = FIRST_KANJI; code <= LAST_KANJI; code++) {
    const old = String.fromCharCode(code);
    if (toJapanese(old) !== old) forms[old] = toJapanese(old);
  }
  return forms;
};
