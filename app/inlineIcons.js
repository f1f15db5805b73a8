const icons = require('@mdi/js');

/** A Babel plugin. Metro shakes no trees, so without it a phone would carry all 7,000 icons. */
module.exports = ({types}) => ({
  visitor: {
    ImportDeclaration(path) {
      if (path.node.source.value !== '@mdi/js') return;
      const constants = path.node.specifiers.map(({imported, local}) =>
        types.variableDeclarator(
          local,
          types.stringLiteral(icons[imported.name]),
        ),
      );
      constants.forEach(({id}) => path.scope.removeBinding(id.name));
      path.replaceWith(types.variableDeclaration('const', constants));
      path.scope.registerDeclaration(path);
    },
  },
});
