import { useEffect, useState } from "react";

import { useAccount } from "@/contexts/AccountContext";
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

// A recipe's whole original in a filter, as {size, uri, error}. Each is null until it is known.
export const usePreview = ({ original, pixels, orientation }, filter) => {
  const { photos } = useAccount();
  const [previews, setPreviews] = useState(null);
  const [uri, setUri] = useState(null);
  const [error, setError] = useState(null);

  useEffect(() => {
    const opening = photos.openPreviews({ original, pixels, orientation });
    opening.then(setPreviews, setError);
    return () => void opening.then((opened) => opened.close()).catch(() => {});
  }, [photos, original, pixels, orientation]);

  useEffect(() => {
    let isCurrent = true;
    previews?.uriOf(filter).then((drawn) => isCurrent && setUri(drawn), setError);
    return () => {
      isCurrent = false;
    };
  }, [previews, filter]);

  return { size: previews?.size ?? null, uri, error };
};
