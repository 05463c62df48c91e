import { canBecome, CUT_SHORT, followSound, soundOf } from "../text/sounds.js";

const SPOKEN = /[0-9a-zあ-ゖゝゞー々\u3400-\u9fff\uac00-\udfff]/;
const KANJI = /[々\u3400-\u9fff]/;
// A reading that starts with one of these may only lengthen the sound before it.
const VOWELS = "あいうえおー";
// After a kanji, け may be a folded ヶ.
const READINGS_OF_KE = [..."けがか"].map((sound) => ({ rest: "", sound }));

// "麦そば" is a word's other characters, then its sound.
const parseEntries = (entries, isRare) =>
  (entries.match(/\S+/g) ?? []).map((entry) => {
    const at = entry.search(/[あ-ゖー]/);
    return { rest: entry.slice(0, at), sound: entry.slice(at), isRare };
  });

// Gives a function from a sound to the nodes of `tree` whose stretches can be read so, each as
// {node, isCutShort}. Any reading of each kanji will do, since nobody says which a name uses.
export const createNameReader = (tree, table) => {
  const parsed = new Map();
  const stepsByNode = new Map();

  const readingsOf = (character) => {
    if (!parsed.has(character)) {
      const [usual, rare] = (table[character] ?? "|").split("|");
      const itself = { rest: "", sound: SPOKEN.test(character) ? soundOf(character) : "" };
      parsed.set(character, [itself, ...parseEntries(usual, false), ...parseEntries(rare, true)]);
    }
    return parsed.get(character);
  };

  const readingsAfter = (before, character) => {
    if ("々ゝゞ".includes(character) && before) return readingsOf(before);
    return character === "け" && KANJI.test(before) ? READINGS_OF_KE : readingsOf(character);
  };

  const findSteps = (node, heard) => {
    const before = node.stretch.slice(-1);
    const fits = before
      ? (sound) => sound === "" || canBecome(sound[0], heard) || VOWELS.includes(sound[0])
      : (sound) => sound[0] === heard;
    const steps = [];
    for (const child of tree.childrenOf(node).values()) {
      const character = child.stretch.slice(-1);
      // The root has every character below it, and most need not be parsed.
      if (!before && !table[character]?.includes(heard) && soundOf(character) !== heard) continue;
      const isKanji = KANJI.test(character);
      for (const { rest, sound, isRare } of readingsAfter(before, character)) {
        const end = fits(sound) && tree.follow(child, rest);
        if (end)
          steps.push({ end, sound, isRare, isKanji, mayChange: isKanji || character === "ゞ" });
      }
    }
    return steps;
  };

  // The ways on from a node that may begin with the kana `heard`. Each keystroke asks again.
  const stepsFrom = (node, heard) => {
    if (!stepsByNode.has(node)) stepsByNode.set(node, {});
    return (stepsByNode.get(node)[heard] ??= findSteps(node, heard));
  };

  return (heard, { usesRare }) => {
    const found = new Map();
    const visited = Array.from({ length: heard.length }, () => new Set());

    const take = (step, at) => {
      if (step.isRare && !usesRare) return;
      for (const next of followSound(heard, at, step.sound, step)) {
        if (next === heard.length) found.set(step.end, false);
        else if (next !== CUT_SHORT) walk(step.end, next);
        else if (!found.has(step.end)) found.set(step.end, true);
      }
    };

    const walk = (node, at) => {
      if (visited[at].has(node)) return;
      visited[at].add(node);
      for (const step of stepsFrom(node, heard[at])) take(step, at);
      // の is often spoken between two kanji and not written: 石巻 is いしのまき.
      if (heard[at] === "の" && at + 1 < heard.length && KANJI.test(node.stretch.slice(-1))) {
        for (const step of stepsFrom(node, heard[at + 1])) if (step.isKanji) take(step, at + 1);
      }
    };

    walk(tree.root, 0);
    return Array.from(found, ([node, isCutShort]) => ({ node, isCutShort }));
  };
};
