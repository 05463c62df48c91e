import { isUnratedTag, READY_MADE_TAGS } from "@ramen-log/domain/records/soupTags";
import { nameKey } from "@ramen-log/domain/text/fold";
import uniqBy from "lodash/uniqBy";

const READY_MADE_BY_KEY = new Map(
  READY_MADE_TAGS.flatMap((tag) => [tag.en, tag.ja].map((label) => [nameKey(label), tag.en])),
);

const READY_MADE_BY_LABEL = new Map(
  READY_MADE_TAGS.flatMap((tag) => [tag.en, tag.ja].map((label) => [label, tag])),
);

// A ready-made tag in the reader's language, and any other as it was typed.
export const tagLabel = (tag, language) => READY_MADE_BY_LABEL.get(tag)?.[language] ?? tag;

// The same for "Rich", "rich" and "こってり".
export const tagIdentity = (tag) => READY_MADE_BY_KEY.get(nameKey(tag)) ?? nameKey(tag);

export const distinctTags = (tags) => uniqBy(tags, tagIdentity);

export const withoutUnratedTag = (tags) => tags.filter((tag) => !isUnratedTag(tag));

// The changes that rate a bowl. Tags that stay as they are must not count as entered.
export const givingStars = ({ soupTags }, stars) => {
  const kept = withoutUnratedTag(soupTags);
  return kept.length < soupTags.length ? { stars, soupTags: kept } : { stars };
};

// The changes that add the tag which is being typed.
export const addingTypedTag = ({ soupTags, newTag }) =>
  newTag.trim() ? { soupTags: distinctTags([...soupTags, newTag.trim()]), newTag: "" } : {};

// Tags that are on offer keep their place when tapped; the bowl's other tags come first.
export const tagsOnOffer = ({ chosen, mostUsed, language }) => {
  const offered = distinctTags([
    ...withoutUnratedTag(mostUsed),
    ...READY_MADE_TAGS.map((tag) => tag[language]),
  ]);
  const identities = new Set(offered.map(tagIdentity));
  return [...distinctTags(chosen).filter((tag) => !identities.has(tagIdentity(tag))), ...offered];
};
