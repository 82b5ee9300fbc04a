/** A Babel plugin that does for Jest what Metro does for a phone: `import()` reads a module that is already bundled. */
module.exports = ({ template }) => ({
  visitor: {
    Import({ parentPath }) {
      parentPath.replaceWith(
        template.expression.ast`Promise.resolve().then(() => require(${parentPath.node.arguments[0]}))`,
      );
    },
  },
});
