import { join } from 'node:path'

import { serveFolder } from '@/scripts/static-server'

/**
 * The runner serves the app, since a test's own process can be busy writing a
 * long document for longer than the app waits for a font.
 */
export default async function serveApp({ rootDir }) {
  const server = await serveFolder(join(rootDir, '..', 'dist'))
  process.env.APP_URL = server.url
  return server.close
}
