const shared = {
  moduleNameMapper: {
    '\\.css$': '<rootDir>/__tests__/stand-ins/style-sheet.ts',
    '^@/(.*)$': '<rootDir>/$1',
  },
  modulePathIgnorePatterns: ['<rootDir>/.cache', '<rootDir>/dist'],
}

const withLazyImports = (platform) => {
  const { transform } = require(`jest-expo/${platform}/jest-preset`)
  const [babel, options] = transform['\\.[jt]sx?$']
  return [babel, { ...options, plugins: ['./__tests__/stand-ins/lazy-import'] }]
}

/** `*.native.test.ts(x)` runs once as an iPhone and once as an Android phone. */
const phone = (platform) => ({
  ...shared,
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/__tests__/**/*.native.test.{ts,tsx}'],
  moduleNameMapper: {
    'pdfium\\.wasm$': '<rootDir>/__tests__/stand-ins/wasm-asset.js',
    ...shared.moduleNameMapper,
  },
  transform: {
    '/assets/(engine/|fonts/.*ttf$)':
      '<rootDir>/__tests__/stand-ins/asset-transform.js',
    '\\.service\\.ts$': withLazyImports(platform),
  },
  setupFilesAfterEnv: ['<rootDir>/__tests__/stand-ins/register.ts'],
})

module.exports = {
  // A first render compiles much of React Native, which is slow on a cold cache.
  testTimeout: 120_000,
  globalSetup: '<rootDir>/scripts/bundle-engine.js',
  projects: [
    {
      ...shared,
      displayName: 'node',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/__tests__/**/*.test.ts'],
      testPathIgnorePatterns: ['\\.native\\.test\\.'],
    },
    phone('ios'),
    phone('android'),
  ],
}
