const fs = require('node:fs')
const path = require('node:path')

const { buildSync } = require('esbuild')

const ROOT = path.dirname(require.resolve('../package.json'))
const ASSETS = path.join(ROOT, 'assets/engine')

const bundle = (entry) =>
  buildSync({
    absWorkingDir: ROOT,
    entryPoints: [`services/engine/phone/${entry}.entry.ts`],
    bundle: true,
    minify: true,
    write: false,
    target: ['safari16.4', 'chrome97'],
    // PDFium's loader reads this, and a classic worker has no `import.meta`.
    define: { 'import.meta.url': 'self.location.href' },
  }).outputFiles[0].text

/** Several builds may run at once, so none may see half a file. */
const writeAsset = (name, text) => {
  const file = path.join(ASSETS, name)
  if (fs.existsSync(file) && fs.readFileSync(file, 'utf8') === text) return
  fs.mkdirSync(ASSETS, { recursive: true })
  fs.writeFileSync(`${file}.${process.pid}`, text)
  fs.renameSync(`${file}.${process.pid}`, file)
}

/** Makes the page and the worker that a phone's hidden WebView runs. */
module.exports = () => {
  const page = `<!doctype html><meta charset="utf-8"><script>${bundle('engine-page')}</script>`
  writeAsset('page.html', page)
  writeAsset('worker.script', bundle('engine-worker'))
}
