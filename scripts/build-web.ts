import { readdirSync, readFileSync, renameSync, writeFileSync } from 'node:fs'
import { join } from 'node:path'

import { runProgram } from './run-program'

// Metro names a package's assets after their place in pnpm's store, and many
// static servers and hosts refuse a path with a dot-folder or node_modules in it.
const STORE_ASSETS = 'assets/node_modules/.pnpm'
const PUBLIC_ASSETS = 'assets/packages'

const publishPackageAssets = (site: string): void => {
  renameSync(join(site, STORE_ASSETS), join(site, PUBLIC_ASSETS))
  for (const name of readdirSync(site, { recursive: true, encoding: 'utf8' })) {
    if (!/\.(js|css|html)$/.test(name)) continue
    const text = readFileSync(join(site, name), 'utf8')
    writeFileSync(
      join(site, name),
      text.replaceAll(STORE_ASSETS, PUBLIC_ASSETS),
    )
  }
}

const options = process.argv.slice(2)
if (!runProgram('expo', 'export', '--platform', 'web', ...options))
  process.exit(1)
publishPackageAssets('dist')
