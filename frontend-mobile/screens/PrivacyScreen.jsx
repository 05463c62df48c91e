import { Page } from "@/components/common/Page";

export default function PrivacyScreen() {
  return <Page />;
}
