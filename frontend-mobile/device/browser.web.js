import { language, t } from "@/constants/i18n";
import { followHistory } from "@/device/browserHistory.web";
import { followInstallation } from "@/device/browserStorage.web";
import { followReleases } from "@/device/browserUpdates.web";
import { prepareImaging } from "@/device/imaging.web";

export { useBackStep } from "@/device/browserHistory.web";
export { useInstallation, useMissingFeatures } from "@/device/browserStorage.web";
export { reloadPage, useOfflineCopy } from "@/device/browserUpdates.web";

const setMeta = (name, content) =>
  document.querySelector(`meta[name="${name}"]`).setAttribute("content", content);

// Most versions of Safari lay the keyboard over the page, and leave the page its full height.
const fitAboveKeyboard = () => {
  const { height, offsetTop, scale } = visualViewport;
  const { clientHeight, style } = document.documentElement;
  const isZoomed = scale > 1.01;
  const isCovered = !isZoomed && height < clientHeight - 1;
  style.setProperty("--visible-top", isCovered ? `${offsetTop}px` : "");
  style.setProperty("--visible-height", isCovered ? `${height}px` : "");
};

export const setUpPage = () => {
  document.documentElement.lang = language;
  setMeta("apple-mobile-web-app-title", t("install.shortName"));
  visualViewport.addEventListener("resize", fitAboveKeyboard);
  visualViewport.addEventListener("scroll", fitAboveKeyboard);
  followHistory();
  followInstallation();
  followReleases();
  // The shutter must work even if the signal goes before the offline copy is whole.
  prepareImaging();
};

export const setBrowserBarColor = (color) => setMeta("theme-color", color);
