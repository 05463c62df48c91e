// Jest's transformer. Compiling libraries is most of a first run, and running them much of the rest.
const { createHash } = require("node:crypto");
const { readFileSync } = require("node:fs");
const path = require("node:path");

const { transformSync } = require("@babel/core");
const babelJest = require("babel-jest");

const TOOLS = ["@babel/core", "babel-preset-expo", "react-native-worklets"];
const VERSIONS = TOOLS.map((name) => require(`${name}/package.json`).version);
const SET_UP = `${VERSIONS} ${readFileSync(__filename)}`;

// Metro handles import() on phones, and Jest's modules cannot.
const importAsRequire = ({ template }) => ({
  visitor: {
    Import({ parentPath: call }) {
      const [source] = call.node.arguments;
      call.replaceWith(template.expression.ast`Promise.resolve().then(() => {
        const loaded = require(${source});
        return loaded.__esModule ? loaded : { ...loaded, default: loaded };
      })`);
    },
  },
});

// As in the app's bundles, a module runs when it is first used. Much of a library never does.
const LAZY_PRESETS = [[require.resolve("babel-preset-expo"), { lazyImports: () => true }]];
const SHARED = { configFile: false, babelrc: false, plugins: [importAsRequire] };

// With no source maps, and with a cache that outlasts a change to Jest's config.
const libraryCompiler = (options) => ({
  getCacheKey: (source, filename) =>
    createHash("sha1")
      .update(`${SET_UP} ${options.caller.platform} ${path.relative(__dirname, filename)}`)
      .update(source)
      .digest("hex"),
  process: (source, filename) =>
    transformSync(source, { ...options, filename, comments: false, retainLines: true }),
});

exports.createTransformer = ({ caller }) => {
  const lazy = { ...SHARED, presets: LAZY_PRESETS };
  const library = libraryCompiler({ ...lazy, compact: true, caller });
  const app = babelJest.createTransformer({
    ...lazy,
    caller: { ...caller, supportsReactCompiler: true },
  });
  const test = babelJest.createTransformer({ ...SHARED, presets: ["babel-preset-expo"], caller });

  const compilerOf = (filename) => {
    if (filename.includes("node_modules")) return library;
    return filename.startsWith(path.dirname(__dirname)) ? test : app;
  };
  return {
    getCacheKey: (...args) => compilerOf(args[1]).getCacheKey(...args),
    process: (...args) => compilerOf(args[1]).process(...args),
  };
};
