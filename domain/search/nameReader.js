import { LANDFORMS } from "../text/loosen.js";
import { lengthenersAfter, mayDouble, silentAmong, soundOf, voicingsOf } from "../text/sounds.js";

export const KANJI = /[々\u3400-\u9fff]/;
const KANA = /[あ-ゖー]/;
const SPOKEN = /[0-9a-zあ-ゖゝゞー々\u3400-\u9fff\uac00-\udfff]/;
const REPEAT_MARKS = [..."々ゝゞ"].map((mark) => mark.charCodeAt(0));
// Nearly all the work lies in a sound's first two kana, and there are few such pairs.
const KEPT = /^(?:.|[あ-ゖ][あ-ゖー])$/;
// Longer sounds are kept for a while, so that a keystroke costs only its own kana.
const MOST_RECENT = 300;

// "麦そば" is a word's other characters, then its sound.
const parseEntries = (entries, isRare) =>
  (entries.match(/\S+/g) ?? []).map((entry) => {
    const at = entry.search(KANA);
    return { rest: entry.slice(0, at), sound: entry.slice(at), isRare };
  });

// A character's readings, by each kana with which they can begin.
const describe = (character, table) => {
  const [usual, rare] = (table[character] ?? "|").split("|");
  const itself = { rest: "", sound: soundOf(character), isRare: false };
  const isKanji = KANJI.test(character);
  const readings = new Map();
  const add = (kana, reading) => readings.get(kana)?.push(reading) ?? readings.set(kana, [reading]);
  for (const reading of [itself].concat(parseEntries(usual, false), parseEntries(rare, true))) {
    add(reading.sound[0], reading);
    if (isKanji) for (const voiced of voicingsOf(reading.sound[0])) add(voiced, reading);
  }
  return { readings, isKanji, isSilent: !SPOKEN.test(character) };
};

// A path is one way to read the stretch of `node`. It is `at` some kana of the last character's
// `sound`, and `isRare` if any reading on the way was.
const pathOf = (node, sound, at, isKanji, isRare) => ({ node, sound, at, isKanji, isRare });

// の is often spoken between two kanji and not written: 石巻 is いしのまき.
const UNWRITTEN = "_";

// Gives a function from sounds to the nodes of `tree` whose stretches can be read as one of them,
// each as {sound, node, isCutShort, isRare}. Any reading of each kanji will do, since nobody says
// which a name uses. All the ways are followed together, one kana at a time.
export const createNameReader = (tree, table) => {
  const described = new Map();
  const [kept, recent] = [new Map(), new Map()];
  let alphabet;

  const characterOf = (unit) =>
    described.get(unit) ??
    described.set(unit, describe(String.fromCharCode(unit), table)).get(unit);

  // Every character is below the root, so most are ruled out before they are described.
  const initialsFor = (kana) => {
    if (!KANA.test(kana)) return [tree.follow(tree.root, kana)].filter(Boolean);
    alphabet ??= Array.from(tree.childrenOf(tree.root).values(), (child) => ({
      child,
      entries: table[child.stretch] ?? soundOf(child.stretch),
    }));
    const startsReading = new RegExp(`(?<![あ-ゖー])${kana}`);
    return alphabet
      .filter(({ child, entries }) => child.stretch === kana || startsReading.test(entries))
      .map(({ child }) => child);
  };

  const firstPaths = (kana) => {
    const paths = [];
    for (const child of initialsFor(kana)) {
      const { readings, isKanji } = characterOf(child.stretch.charCodeAt(0));
      for (const { rest, sound, isRare } of readings.get(kana) ?? []) {
        const node = sound[0] === kana && tree.follow(child, rest);
        if (node) paths.push(pathOf(node, sound, 1, isKanji, isRare));
      }
    }
    return paths;
  };

  const nextPaths = (paths, heard, kana) => {
    const lengtheners = lengthenersAfter(heard);
    const silent = silentAmong(lengtheners);
    const isLong = lengtheners.includes(kana);
    const openings = [...(isLong ? lengtheners : kana + silent)];
    const next = [];
    const [left, leftRarely] = [new Set(), new Set()];

    const readOn = (node, sound, at, isKanji, isRare) => {
      if (at === sound.length) return leave(node, isKanji, isRare, sound === UNWRITTEN);
      if (silent.includes(sound[at])) readOn(node, sound, at + 1, isKanji, isRare);
      if (
        sound[at] === kana ||
        (isLong && lengtheners.includes(sound[at])) ||
        (isKanji && kana === "っ" && at > 0 && at === sound.length - 1 && mayDouble(sound[at]))
      ) {
        next.push(pathOf(node, sound, at + 1, isKanji, isRare));
      }
    };

    const enter = (child, { readings, isKanji }, wasRare) => {
      for (const opening of openings) {
        if (!readings.has(opening)) continue;
        for (const { rest, sound, isRare } of readings.get(opening)) {
          const node = tree.follow(child, rest);
          if (!node) continue;
          if (opening === sound[0]) readOn(node, sound, 0, isKanji, wasRare || isRare);
          else next.push(pathOf(node, sound, 1, isKanji, wasRare || isRare));
        }
      }
    };

    const leave = (node, isKanji, isRare, needsKanji) => {
      if (left.has(node) || (isRare && leftRarely.has(node))) return;
      if (!needsKanji) (isRare ? leftRarely : left).add(node);
      if (isKanji && kana === "の") next.push(pathOf(node, UNWRITTEN, 1, false, isRare));
      const lastUnit = node.stretch.charCodeAt(node.stretch.length - 1);
      // け may be a folded ヶ.
      const ke = "がか".includes(kana) && tree.follow(node, "け");
      if (ke && (isKanji || [...LANDFORMS].some((landform) => tree.follow(ke, landform)))) {
        next.push(pathOf(ke, kana, 1, false, isRare));
      }
      tree.childrenOf(node).forEach((child, unit) => {
        const character = characterOf(REPEAT_MARKS.includes(unit) ? lastUnit : unit);
        if (needsKanji && !character.isKanji) return;
        if (character.isSilent) leave(child, false, isRare, false);
        enter(child, character, isRare);
      });
    };

    for (const { node, sound, at, isKanji, isRare } of paths)
      readOn(node, sound, at, isKanji, isRare);
    return next;
  };

  return (sounds) => {
    if (recent.size > MOST_RECENT) recent.clear();
    const pathsFor = (sound) => {
      const known = KEPT.test(sound) ? kept : recent;
      if (!known.has(sound)) {
        const [heard, kana] = [sound.slice(0, -1), sound.slice(-1)];
        const before = heard && pathsFor(heard);
        if (!heard) known.set(sound, firstPaths(kana));
        else known.set(sound, before.length > 0 ? nextPaths(before, heard, kana) : before);
      }
      return known.get(sound);
    };

    const matches = [];
    for (const heard of sounds) {
      const paths = pathsFor(heard);
      if (paths.length === 0) continue;
      const silent = silentAmong(lengthenersAfter(heard));
      for (const { node, sound, at, isRare } of paths) {
        if (sound === UNWRITTEN) continue;
        const isCutShort = [...sound.slice(at)].some((kana) => !silent.includes(kana));
        matches.push({ sound: heard, node, isCutShort, isRare });
      }
    }
    return matches;
  };
};
