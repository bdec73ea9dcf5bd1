// Makes the release bundles with the commands of React Native's
// BundleHermesCTask.kt and react-native-xcode.sh. Name a platform for only that one.
import { execFileSync } from 'node:child_process'
import { mkdtempSync, rmSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { dirname, join } from 'node:path'

import {
  askedPlatforms,
  type PhonePlatform,
  releaseBundle,
  releaseFolder,
  resolveFrom,
  runNode,
} from './native-build-tools'

const BUILD_OPTIONS: Record<PhonePlatform, string[]> = {
  android: [
    '--sourcemap-output',
    `${releaseBundle('android')}.map`,
    '--verbose',
  ],
  ios: [
    '--config-cmd',
    `node ${resolveFrom('expo', 'react-native/cli.js')} config`,
  ],
}

/** Hermes ships no compiler for Linux on Arm. */
const HERMES_COMPILERS: Record<string, string | undefined> = {
  'darwin-arm64': 'osx-bin/hermesc',
  'darwin-x64': 'osx-bin/hermesc',
  'linux-x64': 'linux64-bin/hermesc',
  'win32-x64': 'win64-bin/hermesc.exe',
}

const bundle = (platform: PhonePlatform): void => {
  const resolveEntry = "require('expo/scripts/resolveAppEntry')"
  const entry = runNode([
    '-e',
    resolveEntry,
    process.cwd(),
    platform,
    'absolute',
  ])
  const options = Object.entries({
    '--platform': platform,
    '--dev': 'false',
    '--minify': 'false',
    '--entry-file': entry,
    '--bundle-output': releaseBundle(platform),
    '--assets-dest': releaseFolder(platform),
  }).flat()
  const command = [
    resolveFrom('expo', '@expo/cli'),
    'export:embed',
    '--reset-cache',
  ]
  // Otherwise the reset would empty the cache that Metro's other runs use.
  const cache = mkdtempSync(join(tmpdir(), 'release-bundle-'))
  try {
    const args = [...command, ...options, ...BUILD_OPTIONS[platform]]
    console.log(runNode(args, { TMPDIR: cache }))
  } finally {
    rmSync(cache, { recursive: true })
  }
}

const compile = (source: string): void => {
  const compiler = HERMES_COMPILERS[`${process.platform}-${process.arch}`]
  if (!compiler) return console.warn('No Hermes compiler here, so no bytecode.')
  const hermes = dirname(
    resolveFrom('react-native', 'hermes-compiler/package.json'),
  )
  execFileSync(
    join(hermes, 'hermesc', compiler),
    ['-w', '-emit-binary', '-O', '-out', `${source}.hbc`, source],
    { stdio: 'inherit' },
  )
}

for (const platform of askedPlatforms()) {
  rmSync(releaseFolder(platform), { recursive: true, force: true })
  bundle(platform)
  compile(releaseBundle(platform))
}
