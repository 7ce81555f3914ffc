const onlyImports = (folder, ...allowed) => ({
  name: `${folder}-boundary`,
  severity: 'error',
  from: { path: `^${folder}/` },
  to: {
    path: '^(app|bench|contract|e2e|loglines|sandbox|scripts|server|tests)/',
    pathNot: `^(${[folder, ...allowed].join('|')})/`,
  },
});

export default {
  forbidden: [
    onlyImports('contract'),
    onlyImports('loglines'),
    onlyImports('sandbox'),
    onlyImports('server', 'contract', 'loglines'),
    onlyImports('app', 'contract', 'loglines'),
    { name: 'no-cycles', severity: 'error', from: {}, to: { circular: true } },
    {
      name: 'test-doubles-are-never-bundled',
      severity: 'error',
      from: { path: '^app/(src/|index)', pathNot: '\\.test\\.tsx?$' },
      to: { path: '^app/testing/' },
    },
    {
      name: 'shared-parts-know-no-feature',
      severity: 'error',
      from: { path: '^app/src/(components|services|theme)/', pathNot: '\\.test\\.tsx?$' },
      to: { path: '^app/src/(account|features|navigation|screens|session)/' },
    },
  ],
  options: {
    doNotFollow: { path: 'node_modules' },
    exclude: { path: '(^|/)(dist|node_modules)/' },
    tsPreCompilationDeps: true,
    enhancedResolveOptions: { exportsFields: ['exports'], conditionNames: ['import', 'require', 'default'] },
  },
};
