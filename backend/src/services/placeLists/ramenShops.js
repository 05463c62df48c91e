import { nameKey } from "@ramen-log/domain/text/fold";

const anyOf = (words) => {
  const keys = words.split(" ").map(nameKey);
  return (key) => keys.some((word) => key.includes(word));
};

// Model-written.
const namesDish = anyOf(
  "ラーメン ラ-メン らあめん らぁーめん らうめん らー麺 らあ麺 拉麺 中華そば 中華蕎麦 支那そば 支那蕎麦 つけ麺 つけめん 油そば まぜそば 担々麺 担担麺 坦々麺 タンタンメン タンメン 家系 二郎系",
);
const namesChain = anyOf(
  "一蘭 一風堂 天下一品 山岡家 幸楽苑 日高屋 来来亭 スガキヤ 魁力屋 町田商店 壱角家 花月嵐 山頭火 神座 ずんどう屋 田所商店 三田製麺所",
);
const namesNoodleShop = anyOf("麺屋 麺や めんや 麺家 麺処 めん処 麺房 麺工房 麺場 麺匠");
const namesOtherNoodles = anyOf("うどん 饂飩 そば 蕎麦 そうめん きしめん パスタ 製麺所");
const IN_LATIN_LETTERS = /(?<![a-z])(ramen|tsukemen|menya)/i;

// Permit lists seldom say what a shop serves, so this mostly goes by its name.
export const servesRamen = ({ name, reading, cuisine }) => {
  const text = [name, reading, cuisine].join(" / ");
  const key = nameKey(text);
  return (
    namesDish(key) ||
    namesChain(key) ||
    (namesNoodleShop(key) && !namesOtherNoodles(key)) ||
    IN_LATIN_LETTERS.test(text.normalize("NFKC"))
  );
};
