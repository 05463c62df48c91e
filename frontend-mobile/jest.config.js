const SUPPORT = "<rootDir>/test/phone/support";
const SOURCE_FILES = "\\.[jt]sx?$";

// Packages that ship code which Node cannot run as it is.
const COMPILED_PACKAGES = [
  "@exodus",
  "@expo",
  "@react-native",
  "@react-navigation",
  "@sentry",
  "@shopify",
  "color",
  "exifreader",
  "expo",
  "kdbush",
  "p-limit",
  "react-native",
  "standard-navigation",
  "supercluster",
  "uuid",
  "yocto-queue",
];

const projectFor = (platform) => {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  const [, { caller }] = preset.transform[SOURCE_FILES];
  return {
    // Names the cache, so that every checkout on a machine shares the compiled libraries.
    id: `ramen-log-${platform}`,
    preset: `jest-expo/${platform}`,
    displayName: platform,
    testMatch: ["<rootDir>/test/phone/**/*.test.{js,jsx}"],
    testPathIgnorePatterns: process.env.REAL_DATA_DIR ? [] : ["<rootDir>/test/phone/real/"],
    testEnvironment: `${SUPPORT}/environment.mjs`,
    setupFiles: [`${SUPPORT}/hardware.js`],
    setupFilesAfterEnv: [`${SUPPORT}/waiting.js`],
    moduleNameMapper: { "^@/(.*)$": "<rootDir>/$1" },
    modulePathIgnorePatterns: ["<rootDir>/dist"],
    transform: { [SOURCE_FILES]: [`${SUPPORT}/compiler.js`, { caller }] },
    transformIgnorePatterns: [
      `/node_modules/(?!${COMPILED_PACKAGES.join("|")})`,
      ...preset.transformIgnorePatterns.slice(1),
    ],
  };
};

module.exports = {
  projects: ["ios", "android"].map(projectFor),
  maxWorkers: "100%",
};
