/** A Babel plugin that gives Jest the two things that Metro gives the app: `import()` and `require.context`. */
module.exports = ({ template }) => ({
  visitor: {
    CallExpression(call) {
      const [target, , pattern] = call.node.arguments;
      if (call.get('callee').isImport()) {
        call.replaceWith(template.expression.ast`Promise.resolve().then(() => require(${target}))`);
      } else if (call.get('callee').matchesPattern('require.context')) {
        call.replaceWith(template.expression.ast`
          Object.assign((file) => require(${target} + '/' + file), {
            keys: () => require('fs').readdirSync(__dirname + '/' + ${target}).filter((file) => ${pattern}.test(file)),
          })`);
      }
    },
  },
});
