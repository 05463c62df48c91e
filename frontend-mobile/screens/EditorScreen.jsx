import { BlankSlate } from "@/components/common/BlankSlate";
import { Page } from "@/components/common/Page";
import { DraftEditor } from "@/components/editor/DraftEditor";
import { useOpenDraft } from "@/hooks/editor/useOpenDraft";
import { errorText } from "@/utils/errorText";

export default function EditorScreen({ route }) {
  const { draft, error } = useOpenDraft(route.params);
  if (draft) return <DraftEditor key={draft.id} draft={draft} />;
  return (
    <Page>{error && <BlankSlate icon="alert-circle-outline" title={errorText(error)} />}</Page>
  );
}
