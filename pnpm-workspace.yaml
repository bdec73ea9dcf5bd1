onlyBuiltDependencies:
  - '@shopify/react-native-skia'
  - better-sqlite3
  - esbuild
patchedDependencies:
  react-native-pdf@7.0.5: patches/react-native-pdf@7.0.5.patch
