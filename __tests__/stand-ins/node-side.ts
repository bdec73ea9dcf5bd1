// Test tools that must see neither Expo's globals nor fake timers.
export const requireInNode = process
  .getBuiltinModule('module')
  .createRequire(require.resolve('@/package.json'))

const unregister = requireInNode('tsx/cjs/api').register()
export const { longDocument, PAGE_COUNTS } = requireInNode(
  './scripts/documents/long-documents.ts',
)
export const { smallDocument } = requireInNode(
  './scripts/documents/small-document.ts',
)
unregister()
