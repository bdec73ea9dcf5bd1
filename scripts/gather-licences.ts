import { existsSync, readdirSync, readFileSync, realpathSync } from 'node:fs'
import { dirname, join, resolve } from 'node:path'

import type { Credit, LicenceFile } from '@/@types/settings'

interface Manifest {
  name: string
  license?: string
  homepage?: string
  repository?: string | { url: string }
  dependencies?: Record<string, string>
}

/** Shipped packages depend on these, which run only on the machine that builds the app. */
const BUILD_TOOLS = [
  /^@babel\/(?!runtime$)/,
  /^@expo\/(cli|config|config-plugins|config-types|env|fingerprint|image-utils|local-build-cache-provider|metro|metro-config|plist|prebuild-config|schema-utils)$/,
  /^@react-native\/(codegen|community-cli-plugin|gradle-plugin)$/,
  /^(@types\/|@testing-library\/|babel-|hermes-compiler$|metro-source-map$)/,
  /^(commander|expo-modules-autolinking|lightningcss|tinyglobby|ws|yargs)$/,
]

/** Works that ship inside a package or as assets, under terms of their own. */
const OTHER_WORKS = [
  [
    'PDFium',
    'BSD-3-Clause AND Apache-2.0',
    'node_modules/@embedpdf/pdfium/LICENSE.pdfium',
  ],
  [
    'Source Sans 3',
    'OFL-1.1',
    'node_modules/@expo-google-fonts/source-sans-3/LICENSE_FONT',
  ],
  ['Liberation Fonts', 'OFL-1.1', 'assets/fonts/Liberation-LICENSE.txt'],
  [
    'Droid Sans Fallback',
    'Apache-2.0',
    'assets/fonts/DroidSansFallback-LICENSE.txt',
  ],
]

/** The icon font, whose terms @expo/vector-icons does not carry. */
const ICONS: Credit = {
  name: 'Material Design Icons',
  licence: 'Apache-2.0',
  text: 'By Pictogrammers, https://pictogrammers.com\n\nhttps://www.apache.org/licenses/LICENSE-2.0',
}

/** Joins each paragraph's lines, so that it wraps to any screen. */
const readTerms = (path: string): string =>
  readFileSync(path, 'utf8')
    .replace(/^\/\//gm, '')
    .split(/\n\s*\n/)
    .map((paragraph) => paragraph.replace(/\s+/g, ' ').trim())
    .join('\n\n')
    .trim()

const manifestIn = (folder: string): Manifest =>
  JSON.parse(readFileSync(join(folder, 'package.json'), 'utf8')) as Manifest

// `require.resolve` refuses a package that does not export its package.json.
const findPackage = (name: string, from: string): string => {
  const folder = join(from, 'node_modules', name)
  if (existsSync(folder)) return realpathSync(folder)
  if (from === dirname(from)) throw new Error(`${name} is not installed`)
  return findPackage(name, dirname(from))
}

const shippedPackages = (): string[] => {
  const folders = new Set([resolve('.')])
  for (const folder of folders)
    for (const name of Object.keys(manifestIn(folder).dependencies ?? {}))
      if (!BUILD_TOOLS.some((tool) => tool.test(name)))
        folders.add(findPackage(name, folder))
  // Of this build tool, only the module loader ships.
  folders.add(findPackage('@expo/cli', findPackage('expo', resolve('.'))))
  return [...folders].slice(1)
}

/** A package that has no licence file is credited with its licence's name and its address. */
const creditFor = (folder: string): Credit => {
  const { name, license = '', homepage, repository } = manifestIn(folder)
  const address =
    homepage ?? (typeof repository === 'object' ? repository.url : repository)
  const texts = readdirSync(folder)
    .filter((file) => /^(licen[cs]e|notice)/i.test(file))
    .sort()
    .map((file) => readTerms(join(folder, file)))
  const text = (texts.length > 0 ? texts : [license, address]).join('\n\n')
  return { name, licence: license, text: text.trim() }
}

export const gatherLicences = (): LicenceFile => {
  const credits = OTHER_WORKS.map(([name, licence, path]) => ({
    name,
    licence,
    text: readTerms(path),
  })).concat(ICONS, shippedPackages().map(creditFor))
  const entries = new Map<string, LicenceFile[number]>()
  credits.sort((a, b) => a.name.localeCompare(b.name, 'en'))
  for (const { name, licence, text } of credits) {
    const entry = entries.get(licence + text) ?? { names: [], licence, text }
    if (!entry.names.includes(name)) entry.names.push(name)
    entries.set(licence + text, entry)
  }
  return [...entries.values()]
}
