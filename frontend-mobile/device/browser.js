// What makes a page behave as an app. A phone's system does all of it, so here there is nothing
// to do. browser.web.js names the file of each.
const doNothing = () => {};

export const setUpPage = doNothing;
export const setBrowserBarColor = doNothing;
export const reloadPage = null;
export const useBackStep = doNothing;
export const useOfflineCopy = doNothing;
export const useMissingFeatures = () => [];
export const useInstallation = () => ({ isInstalled: true, mayLoseStorage: false });
