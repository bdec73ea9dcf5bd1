const { getDefaultConfig } = require('expo/metro-config')
const { withNativeWind } = require('nativewind/metro')

const bundleEngine = require('./scripts/bundle-engine')

// Every command that bundles the app loads this file first.
bundleEngine()

const config = getDefaultConfig(__dirname)
// The browser build has app.json written into a module, which the cache does not notice.
config.cacheVersion = JSON.stringify(require('./app.json'))
config.resolver.assetExts.push('wasm', 'script')

module.exports = withNativeWind(config, {
  input: './global.css',
  configPath: './tailwind.config.ts',
  inlineRem: 16,
})
