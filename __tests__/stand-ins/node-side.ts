// Test tools that must see neither Expo's globals nor fake timers.
const project = require.resolve('@/package.json')

export const requireInNode = process
  .getBuiltinModule('module')
  .createRequire(project)

export const { longDocument, PAGE_COUNTS } = requireInNode(
  'tsx/cjs/api',
).require('./scripts/documents/long-documents.ts', project)
