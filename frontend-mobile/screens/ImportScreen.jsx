import { Page } from "@/components/common/Page";

export default function ImportScreen() {
  return <Page />;
}
