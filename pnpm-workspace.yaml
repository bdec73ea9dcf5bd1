onlyBuiltDependencies:
  - '@shopify/react-native-skia'
  - better-sqlite3
  - esbuild
patchedDependencies:
  react-native-gesture-handler@2.32.0: patches/react-native-gesture-handler@2.32.0.patch
  react-native-pdf@7.0.5: patches/react-native-pdf@7.0.5.patch
  react-native-tcp-socket@6.4.7: patches/react-native-tcp-socket@6.4.7.patch
