onlyBuiltDependencies:
  - '@shopify/react-native-skia'
  - better-sqlite3
  - esbuild
