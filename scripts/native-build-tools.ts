import { execFileSync } from 'node:child_process'

const PLATFORMS = ['android', 'ios'] as const
export type PhonePlatform = (typeof PLATFORMS)[number]

/** The platforms named on the command line, or else both. */
export const askedPlatforms = (): readonly PhonePlatform[] => {
  const named = PLATFORMS.filter((name) => process.argv.includes(name))
  return named.length ? named : PLATFORMS
}

/** pnpm's shims put every installed package on NODE_PATH. Gradle and Xcode use no shim. */
export const NATIVE_BUILD_ENV = {
  ...process.env,
  NODE_PATH: '',
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
}

/** Runs Node as the native builds do, and returns what it prints. Throws if it fails. */
export const runNode = (args: string[], env?: Record<string, string>): string =>
  execFileSync(process.execPath, args, {
    encoding: 'utf8',
    stdio: 'pipe',
    env: { ...NATIVE_BUILD_ENV, ...env },
  }).trim()

/** Where the native builds find a file, looking from a package that depends on it. */
export const resolveFrom = (dependent: string, file: string): string =>
  runNode([
    '--print',
    `require.resolve('${file}', { paths: [require.resolve('${dependent}/package.json')] })`,
  ])

export const releaseFolder = (platform: PhonePlatform): string =>
  `.cache/phones/${platform}`

export const releaseBundle = (platform: PhonePlatform): string =>
  `${releaseFolder(platform)}/main.js`
