// A browser runs worklets as plain functions, so it needs no second copy of their code as text.
const WEB_PRESETS = [
  { plugins: [["react-native-worklets/plugin", { omitNativeOnlyData: true }]] },
  ["babel-preset-expo", { worklets: false, reanimated: false }],
];

module.exports = (api) => ({
  presets: api.caller((caller) => caller?.platform === "web") ? WEB_PRESETS : ["babel-preset-expo"],
  // Bundles only the Paper components that the app imports.
  env: { production: { plugins: ["react-native-paper/babel"] } },
});
