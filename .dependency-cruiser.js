const forbid = (name, from, to) => ({name, severity: 'error', from, to});

const FEATURE = '^server/src/(?!platform/)([^/]+)/';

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
    {
      ...forbid('no-folder-circles', {path: '^server/src/'}, {circular: true}),
      scope: 'folder',
    },
    forbid(
      'features-meet-at-their-index',
      {path: FEATURE},
      {path: FEATURE, pathNot: ['^server/src/$1/', `${FEATURE}index.ts$`]},
    ),
    forbid(
      'a-node-is-assembled-from-entry-files',
      {path: '^server/src/[^/]+$'},
      {path: FEATURE, pathNot: '/(index|routes|listeners|background).ts$'},
    ),
    forbid(
      'features-know-no-node',
      {path: FEATURE, pathNot: '^server/src/(cli|demo)/'},
      {path: '^server/src/(cli/|demo/|[^/]+$)'},
    ),
    forbid(
      'employees-only-tell-those-above',
      {path: '^server/src/employees/'},
      {path: FEATURE, pathNot: '^server/src/(employees|organisation)/'},
    ),
    forbid(
      'migrations-share-no-code',
      {path: '^server/src/platform/database/migrations/'},
      {dependencyTypesNot: ['type-only', 'core']},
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
      'screens-stand-apart',
      {path: '^app/src/screens/([^/]+)/'},
      {path: '^app/src/screens/', pathNot: '^app/src/screens/$1/'},
    ),
    forbid(
      'services-know-no-ui',
      {path: '^app/src/services/'},
      {path: '^app/src/(components|layouts|store)/'},
    ),
    forbid('all-resolved', {}, {couldNotResolve: true}),
  ],
  options: {
    tsPreCompilationDeps: 'specify',
    doNotFollow: {path: 'node_modules'},
    webpackConfig: {fileName: 'scripts/import-aliases.cjs'},
    enhancedResolveOptions: {
      exportsFields: ['exports'],
      conditionNames: ['import', 'require', 'node', 'default'],
      mainFields: ['main', 'module', 'types'],
    },
  },
};
