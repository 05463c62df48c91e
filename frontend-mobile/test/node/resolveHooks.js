// Lets plain Node import the app's layers that have no React, the way Metro resolves them.
const APP_ROOT = new URL("../../", import.meta.url).href;

const isAppFile = (url) => url?.startsWith(APP_ROOT) && !url.includes("/node_modules/");

export const resolve = async (specifier, context, nextResolve) => {
  const isAliased = specifier.startsWith("@/");
  const target = isAliased ? `${APP_ROOT}${specifier.slice(2)}` : specifier;
  const omitsExtension =
    (isAliased || (isAppFile(context.parentURL) && /^(\.|lodash\/)/.test(specifier))) &&
    !/\.(js|json)$/.test(specifier);
  const resolved = await nextResolve(omitsExtension ? `${target}.js` : target, context);
  return isAppFile(resolved.url) && resolved.url.endsWith(".js")
    ? { ...resolved, format: "module" }
    : resolved;
};
