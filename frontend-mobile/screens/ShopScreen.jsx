import { Page } from "@/components/common/Page";

export default function ShopScreen() {
  return <Page />;
}
