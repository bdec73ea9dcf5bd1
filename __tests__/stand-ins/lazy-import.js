// Jest cannot run `import()`. In a phone's bundle it is a `require` that answers later.
module.exports = ({ template, types }) => ({
  visitor: {
    CallExpression(path) {
      const { callee, arguments: names } = path.node
      if (types.isImport(callee))
        path.replaceWith(
          template.expression.ast`Promise.resolve().then(() =>
            require(${names[0]})).then((loaded) => loaded.__esModule ? loaded : { default: loaded })`,
        )
    },
  },
})
