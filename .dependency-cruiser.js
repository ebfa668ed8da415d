const PRODUCTION_MODULES = '^(apps|packages)/[^/]+/src/|^apps/mobile/index\\.ts$';

export default {
  forbidden: [
    {
      name: 'no-cycles',
      severity: 'error',
      from: {},
      to: { circular: true, viaOnly: { dependencyTypesNot: ['type-only'] } },
    },
    {
      name: 'engine-is-pure',
      severity: 'error',
      from: { path: '^packages/engine/src/' },
      to: { pathNot: '^packages/engine/src/|^node_modules/simple-statistics/' },
    },
    {
      name: 'packages-do-not-import-apps',
      severity: 'error',
      from: { path: '^packages/' },
      to: { path: '^apps/' },
    },
    {
      name: 'production-does-not-import-tooling',
      severity: 'error',
      from: { path: PRODUCTION_MODULES, pathNot: '^packages/engine/src/simulation/' },
      to: { path: '^(apps|packages)/[^/]+/(dev|test|bench)/|^e2e/|^packages/engine/src/simulation/' },
    },
    {
      name: 'only-the-phone-entry-point-imports-adapters',
      severity: 'error',
      from: { pathNot: '^apps/mobile/(index\\.ts$|src/native/|test/native/)' },
      to: { path: '^apps/mobile/src/native/' },
    },
    {
      name: 'no-platform-twins',
      severity: 'error',
      from: { path: '\\.(web|native)\\.[jt]sx?$' },
      to: {},
    },
  ],
  options: {
    doNotFollow: { path: 'node_modules' },
    exclude: { path: '^(apps|packages)/[^/]+/(dist|\\.expo|ios|android)/' },
    tsPreCompilationDeps: true,
    enhancedResolveOptions: { exportsFields: ['exports'], conditionNames: ['import', 'require', 'default'] },
  },
};
