import { hasPosition, METRES_PER_DEGREE, metresBetween } from "../geo/distance.js";
import { nameKey } from "../text/fold.js";

export const HOME_RADIUS_METRES = 100;

// These three lists are model-written.
const HOME_NAMES = `
  自宅, 自宅で, 自宅にて, 自宅ラーメン, 自宅麺, 自宅飯, 家, いえ, 家で, 家ラーメン, 家ラー, 家麺, 家ごはん,
  家ご飯, 家飯, 家二郎, うち, うちで, うちごはん, うちラーメン, おうち, おうちで, おうちラーメン, おうち麺,
  おうちごはん, おうちご飯, お家, お家ラーメン, お家ごはん, 我が家, わが家, わがや, 実家, 自室, 寮, 自炊,
  自作, 自作ラーメン, 手作り, 手づくり, 手作りラーメン, じたく, 友人宅, 友達の家, 友だちの家, 宅麺,
  インスタント, インスタント麺, インスタントラーメン, 即席麺, 即席ラーメン, 袋麺, 袋めん, 袋ラーメン,
  カップ麺, カップめん, カップラーメン, 冷凍ラーメン, お取り寄せ, 出前, 宅配, デリバリー,
  home, at home, @home, my home, our home, my house, our house, my place, our place, my flat,
  my apartment, my room, my kitchen, our kitchen, home kitchen, dorm, home ramen, homemade,
  homemade ramen, home cooking, home cooked, jitaku, uchi, ouchi, instant, instant ramen,
  instant noodles, cup ramen, delivery`;

const INSTANT_BRANDS = `
  日清, カップヌードル, チキンラーメン, 出前一丁, ラ王, どん兵衛, マルちゃん, 東洋水産, 麺づくり, サッポロ一番,
  サンヨー食品, 明星, チャルメラ, 一平ちゃん, 中華三昧, エースコック, スーパーカップ, うまかっちゃん, マルタイ,
  ニュータッチ, 凄麺, ペヤング, 辛ラーメン, 農心, ブルダック, セブンプレミアム,
  nissin, cup noodle, top ramen, demae iccho, demae ramen, raoh, maruchan, sapporo ichiban, myojo,
  acecook, marutai, shin ramyun, shin ramen, nongshim, samyang, buldak, ottogi, jin ramen, paldo,
  indomie, pot noodle`;

const HOME_TAGS = `
  自宅, 自宅で, 自宅ラーメン, 家, 家で, 家ラーメン, 家ラー, 家麺, 家ごはん, 家二郎, うち, おうち,
  おうちラーメン, おうち麺, おうちごはん, お家, 自炊, 自作, 自作ラーメン, 宅麺, インスタント, インスタント麺,
  インスタントラーメン, 即席, 即席麺, 即席ラーメン, 袋麺, 袋めん, 袋ラーメン, カップ麺, カップめん,
  カップラーメン, 冷凍ラーメン, お取り寄せ, 出前, 宅配, デリバリー, テイクアウト, 持ち帰り, お持ち帰り,
  ウーバーイーツ, 出前館,
  home, at home, @home, home cooking, home cooked, instant, instant ramen, instant noodle,
  instant noodles, cup noodle, cup noodles, cup ramen, delivery, delivered, takeaway, takeout,
  uber eats`;

// "Home-made!" and "🏠自宅" count. A hyphen has been folded to ー by then.
const keyOf = (text) => nameKey(text).replace(/[^a-z0-9ぁ-ゖ々\u4e00-\u9fff]/g, "");
const keysOf = (list) => list.split(",").map(keyOf);

const homeNames = new Set(keysOf(HOME_NAMES));
const homeTags = new Set(keysOf(HOME_TAGS));
const startsWithBrand = new RegExp(`^(${keysOf(INSTANT_BRANDS).join("|")})`);

// Whether the bowl itself says that it was eaten at home: by its mark, its name or a tag.
export const saysAtHome = ({ atHome, shopName = "", soupTags = [] }) => {
  const name = keyOf(shopName);
  return (
    Boolean(atHome) ||
    homeNames.has(name) ||
    startsWithBrand.test(name) ||
    soupTags.some((tag) => homeTags.has(keyOf(tag)))
  );
};

// Comparing latitudes first spares most pairs the trigonometry.
const isNear = (a, b) =>
  Math.abs(a.lat - b.lat) * METRES_PER_DEGREE <= HOME_RADIUS_METRES &&
  metresBetween(a, b) <= HOME_RADIUS_METRES;

// `homes` are the positions of the owner's bowls for which saysAtHome holds.
export const isAtHome = (bowl, homes) =>
  saysAtHome(bowl) ||
  (hasPosition(bowl) && !bowl.placeId && homes.some((home) => isNear(home, bowl)));
