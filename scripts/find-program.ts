import { existsSync } from 'node:fs'
import { delimiter, resolve } from 'node:path'

/** The first of these that exists, by its path or on PATH. */
export const findProgram = (...names: string[]): string | undefined => {
  const folders = (process.env.PATH ?? '').split(delimiter)
  return names
    .flatMap((name) => folders.map((folder) => resolve(folder, name)))
    .find((path) => existsSync(path))
}

export const CHROMIUM_NAMES = [
  process.env.CHROMIUM_PATH ?? 'chromium',
  'chromium-browser',
  'google-chrome',
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
]
