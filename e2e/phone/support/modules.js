import {SourceMap} from 'node:module';

const packageOf = (file) =>
  /.*node_modules\/((?:@[^/]+\/)?[^/]+)/.exec(file)?.[1] ?? null;

/** Cuts an unminified bundle into its modules. Ours have no `library`. */
export function modulesOf(bundle, map) {
  const sourceMap = new SourceMap(map);
  let nextLine = 0;
  // What stands before the first module is Metro's own start-up code.
  return bundle
    .split(/^(?=__d\()/m)
    .map((code) => {
      nextLine += code.split('\n').length - 1;
      const file = sourceMap.findEntry(nextLine - 1, 0).originalSource;
      const id = Number(/^\},(\d+)[,)]/m.exec(code)?.[1]);
      return {id, code, file, library: packageOf(file)};
    })
    .slice(1);
}
