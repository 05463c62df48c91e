import { Page } from "@/components/common/Page";

export default function ExportScreen() {
  return <Page />;
}
