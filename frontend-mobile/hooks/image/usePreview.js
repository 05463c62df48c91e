import { useEffect, useState } from "react";

import { useAccount } from "@/contexts/AccountContext";

// A recipe's whole original in a filter, as {size, uri, error}. Each is null until it is known.
export const usePreview = ({ original, pixels }, filter) => {
  const { photos } = useAccount();
  const [previews, setPreviews] = useState(null);
  const [uri, setUri] = useState(null);
  const [error, setError] = useState(null);

  useEffect(() => {
    const opening = photos.openPreviews({ original, pixels });
    opening.then(setPreviews, setError);
    return () => void opening.then((opened) => opened.close()).catch(() => {});
  }, [photos, original, pixels]);

  useEffect(() => {
    let isCurrent = true;
    previews?.uriOf(filter).then((drawn) => isCurrent && setUri(drawn), setError);
    return () => {
      isCurrent = false;
    };
  }, [previews, filter]);

  return { size: previews?.size ?? null, uri, error };
};
