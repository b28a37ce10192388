/**
 * Babel plugin that turns `import()` into a deferred `require`. The React
 * Native preset leaves `import()` to Metro, and Jest's CommonJS runtime rejects it.
 */
module.exports = ({ template }) => ({
  visitor: {
    Import({ parentPath }) {
      const [specifier] = parentPath.node.arguments;
      parentPath.replaceWith(
        template.expression
          .ast`Promise.resolve().then(() => require(${specifier}))`,
      );
    },
  },
});
