import { findRecipe } from "@/database/photoRecipes";
import { TOPICS } from "@/database/topics";
import { useJournalQuery } from "@/hooks/queries/useJournalQuery";

// How the photo was made, for as long as its original is kept; otherwise null.
export const useRecipe = (photoKey) => {
  const { data } = useJournalQuery(
    [TOPICS.drafts, "recipe", photoKey],
    (journal) => findRecipe(journal, photoKey),
    { enabled: Boolean(photoKey), gcTime: 0 },
  );
  return data?.original ? data : null;
};
