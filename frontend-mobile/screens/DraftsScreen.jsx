import { Page } from "@/components/common/Page";

export default function DraftsScreen() {
  return <Page />;
}
