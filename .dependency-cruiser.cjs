module.exports = {
  forbidden: [
    { name: 'no-file-cycle', severity: 'error', from: {}, to: { circular: true } },
    { name: 'no-directory-cycle', severity: 'error', scope: 'folder', from: {}, to: { circular: true } },
    {
      name: 'infrastructure-imports-no-feature',
      severity: 'error',
      from: { path: '^server/src/infrastructure/' },
      to: { path: '^server/src/', pathNot: '^server/src/infrastructure/' },
    },
  ],
  options: {
    includeOnly: '^(core|mobile|server|dev)/',
    exclude: '\\.test\\.tsx?$|/(testing|node_modules|dist|\\.expo|\\.data)/',
    // Type imports count too.
    tsPreCompilationDeps: true,
  },
};
