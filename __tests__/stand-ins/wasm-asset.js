// Jest passes no `.wasm` file to a transform, so this does what `asset-transform.js` would.
const { pathToFileURL } = require('node:url')

module.exports = new URL(
  'pdfium.wasm',
  pathToFileURL(require.resolve('@embedpdf/pdfium')).href,
).href
