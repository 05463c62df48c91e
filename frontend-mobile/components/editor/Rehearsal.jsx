import { eatenNow } from "@ramen-log/domain/records/localTime";
import { lazy, Suspense, useDeferredValue, useState } from "react";

import { DraftEditor } from "@/components/editor/DraftEditor";
import { EMPTY_CONTENT } from "@/database/drafts";

const Curtain = lazy(() => new Promise(() => {}));

const blankDraft = () => ({ origin: "blank", content: { ...EMPTY_CONTENT, ...eatenNow() } });

// The editor's first drawing loads its code, and is far slower than later ones. This draws it in
// spare time while the user aims. It stays suspended, so nothing shows and no effect runs.
export const Rehearsal = () => {
  const [draft] = useState(blankDraft);
  const hasSpareTime = useDeferredValue(true, false);
  return (
    hasSpareTime && (
      <Suspense>
        <DraftEditor draft={draft} />
        <Curtain />
      </Suspense>
    )
  );
};
