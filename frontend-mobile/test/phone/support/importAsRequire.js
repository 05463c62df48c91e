// A Babel plugin: Metro handles import() on phones, and Jest's modules cannot.
module.exports = ({ template }) => ({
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
