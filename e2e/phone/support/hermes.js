import globals from 'globals';
import {requireFromApp} from './project.js';

const babel = requireFromApp('@babel/core');
const words = (text) => text.trim().split(/\s+/);

// From the source and the Intl page of the Hermes release that React Native pins.
export const HERMES_VERSION = '260318099';
export const INTL_PARTS = words(
  'Collator DateTimeFormat NumberFormat getCanonicalLocales',
);
export const MISSING_GLOBALS = words('Atomics SharedArrayBuffer WebAssembly');
const MISSING_METHODS = words(
  'fromAsync toBase64 fromBase64 getRandomValues randomUUID canParse',
);

const FROM_HERMES = words(
  'Intl HermesInternal TextDecoder TextEncoder WeakRef FinalizationRegistry atob btoa',
);
const FROM_REACT_NATIVE = words(`
  AbortController AbortSignal Blob ErrorUtils Event EventTarget File FileReader
  FormData Headers Request Response URL URLSearchParams WebSocket XMLHttpRequest
  alert cancelAnimationFrame cancelIdleCallback clearImmediate clearInterval
  clearTimeout console fetch global navigator performance process queueMicrotask
  requestAnimationFrame requestIdleCallback self setImmediate setInterval
  setTimeout structuredClone window DOMException HTMLElement Node`);
const FROM_METRO = words('__d __r __DEV__ __METRO_GLOBAL_PREFIX__ arguments');

const PROVIDED = new Set(
  [
    ...Object.keys(globals.es2023),
    ...FROM_HERMES,
    ...FROM_REACT_NATIVE,
    ...FROM_METRO,
  ].filter((name) => !MISSING_GLOBALS.includes(name)),
);

/** What one module uses that a phone lacks, unless it checks with `typeof`. */
function gapsInModule(code) {
  const uses = new Set();
  const checked = new Set();
  const note = (name, path) =>
    path.parentPath.isUnaryExpression({operator: 'typeof'})
      ? checked.add(name)
      : uses.add(name);

  babel.traverse(
    babel.parseSync(code, {
      babelrc: false,
      configFile: false,
      sourceType: 'script',
    }),
    {
      ReferencedIdentifier(path) {
        const {name} = path.node;
        if (!PROVIDED.has(name) && !path.scope.hasBinding(name, true)) {
          note(name, path);
        }
      },
      'MemberExpression|OptionalMemberExpression'(path) {
        const {object, property, computed} = path.node;
        if (
          !computed &&
          object.name === 'Intl' &&
          !INTL_PARTS.includes(property.name)
        ) {
          note(`Intl.${property.name}`, path);
        } else if (!computed && MISSING_METHODS.includes(property.name)) {
          note(property.name, path);
        }
      },
    },
  );
  return [...uses].filter((name) => !checked.has(name));
}

/** Each gap, as "library or file: name". */
export const findGaps = (modules) =>
  modules.flatMap(({code, file, library}) =>
    gapsInModule(code).map((name) => `${library ?? file}: ${name}`),
  );
