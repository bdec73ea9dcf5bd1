module.exports = (api) => {
  api.cache(true)
  return {
    presets: [
      ['babel-preset-expo', { jsxImportSource: 'nativewind' }],
      'nativewind/babel',
    ],
    // A release then holds only the Paper components that are used.
    env: { production: { plugins: ['react-native-paper/babel'] } },
  }
}
