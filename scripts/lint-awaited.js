// A lint rule for the tests, which have no types to tell a promise by. A step that
// is left unawaited checks nothing, since its test ends before it can fail.

/** The shared helpers that wait or act. */
const HELPERS =
  /^(see|press|pressBack|fill|inspect|picture|openApp|waitFor|turnClock|work|punch|hire|addEmployee|found[A-Z]\w*)$/;

/** Playwright's actions, Testing Library's searches and the API client's calls. */
const METHODS =
  /^(click|dblclick|hover|fill|press|goto|goBack|reload|evaluate|route|setOffline|scrollIntoViewIfNeeded|waitFor\w*|find(All)?By\w+|post|put|patch)$/;

function isKnownToWait({type, name, object, property}) {
  if (type === 'Identifier') return HELPERS.test(name);
  return (
    type === 'MemberExpression' &&
    object.name !== 'fireEvent' &&
    (METHODS.test(property.name) || object.property?.name === 'ok')
  );
}

/** Also reports what a file declares as async, or awaits somewhere else. */
export const awaited = {
  meta: {type: 'problem', messages: {bare: 'Await this call.'}},
  create(context) {
    const textOf = (node) => context.sourceCode.getText(node);
    const waiting = new Set();
    const bare = [];
    return {
      'FunctionDeclaration[async=true], VariableDeclarator[init.async=true]': ({
        id,
      }) => waiting.add(id?.name),
      'AwaitExpression > CallExpression': ({callee}) =>
        waiting.add(textOf(callee)),
      'ExpressionStatement > CallExpression': (call) => bare.push(call),
      'Program:exit'() {
        for (const {callee} of bare) {
          if (isKnownToWait(callee) || waiting.has(textOf(callee)))
            context.report({node: callee, messageId: 'bare'});
        }
      },
    };
  },
};
