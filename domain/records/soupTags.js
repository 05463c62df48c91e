// Offered in the editor, in this order. A bowl stores the label that was tapped.
export const READY_MADE_TAGS = [
  { en: "rich", ja: "こってり" },
  { en: "light", ja: "あっさり" },
  { en: "niboshi", ja: "煮干し" },
  { en: "iekei", ja: "家系" },
  { en: "jiro", ja: "二郎系" },
  { en: "spicy", ja: "辛い" },
  { en: "limited", ja: "限定" },
  { en: "chicken paitan", ja: "鶏白湯" },
  { en: "seafood", ja: "魚介" },
  { en: "clear", ja: "清湯" },
  { en: "back fat", ja: "背脂" },
  { en: "garlic", ja: "にんにく" },
  { en: "yuzu", ja: "柚子" },
  { en: "shellfish", ja: "貝出汁" },
  { en: "thick noodles", ja: "太麺" },
  { en: "thin noodles", ja: "細麺" },
  { en: "soupless", ja: "汁なし" },
];

// Marks an imported bowl whose stars are only a stand-in. It says nothing about the soup.
export const UNRATED_TAG = { en: "unrated", ja: "未評価" };

export const isUnratedTag = (tag) => tag === UNRATED_TAG.en || tag === UNRATED_TAG.ja;
