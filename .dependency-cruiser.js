// A browser file can take its type from its phone twin, so only the phone's run follows types.
const isWeb = process.env.PLATFORM === 'web'

module.exports = {
  forbidden: [
    { name: 'no-circle', severity: 'error', from: {}, to: { circular: true } },
  ],
  options: {
    exclude: 'node_modules',
    tsPreCompilationDeps: !isWeb,
    tsConfig: { fileName: 'tsconfig.json' },
    enhancedResolveOptions: {
      extensions: [...(isWeb ? ['.web.ts', '.web.tsx'] : []), '.ts', '.tsx'],
    },
  },
}
