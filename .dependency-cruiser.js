const forbid = (name, from, to) => ({name, severity: 'error', from, to});

export default {
  forbidden: [
    forbid(
      'no-circles',
      {},
      {
        circular: true,
        viaOnly: {dependencyTypesNot: ['type-only', 'dynamic-import']},
      },
    ),
    forbid('core-stands-alone', {path: '^core/'}, {path: '^(app|server)/'}),
    forbid('core-has-no-io', {path: '^core/'}, {dependencyTypes: ['core']}),
    forbid('app-not-server', {path: '^app/'}, {path: '^server/'}),
    forbid('server-not-app', {path: '^server/'}, {path: '^app/'}),
    forbid(
      'platform-imports-no-feature',
      {path: '^server/src/platform/'},
      {path: '^server/src/(?!platform/)'},
    ),
    forbid(
      'shared-parts-import-no-screen',
      {path: '^app/src/(components|layouts|lib|services|store|theme)/'},
      {path: '^app/src/screens/'},
    ),
    forbid(
      'services-know-no-ui',
      {path: '^app/src/services/'},
      {path: '^app/src/(components|layouts|store)/'},
    ),
    forbid('all-resolved', {}, {couldNotResolve: true}),
  ],
  options: {
    doNotFollow: {path: 'node_modules'},
    webpackConfig: {fileName: 'scripts/import-aliases.cjs'},
    enhancedResolveOptions: {
      exportsFields: ['exports'],
      conditionNames: ['import', 'require', 'node', 'default'],
      mainFields: ['main', 'module', 'types'],
    },
  },
};
