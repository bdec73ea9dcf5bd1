// The Node steps of Gradle and CocoaPods, run as those call them.
// `scripts/bundle-phones.ts` has the bundling step.
import fs from 'node:fs'
import { tmpdir } from 'node:os'
import { dirname, join, resolve } from 'node:path'

import { expo as app } from '@/app.json'
import { dependencies } from '@/package.json'
import { resolveFrom, runNode } from '@/scripts/native-build-tools'

const output = fs.mkdtempSync(join(tmpdir(), 'native-builds-'))
afterAll(() => fs.rmSync(output, { recursive: true }))

const inPackage = (name, path) =>
  join(fs.realpathSync(`node_modules/${name}`), path)
const has = (name, path) => fs.existsSync(inPackage(name, path))
const readJson = (path) => JSON.parse(fs.readFileSync(path, 'utf8'))
const codegenOf = (name) =>
  readJson(inPackage(name, 'package.json')).codegenConfig

const autolink = (command, platform) =>
  JSON.parse(
    runNode([
      ...['--no-warnings', '--eval', "require('expo/bin/autolinking')"],
      ...[
        'expo-modules-autolinking',
        command,
        '--json',
        '--platform',
        platform,
      ],
    ]),
  )

const libraries = Object.keys(dependencies).filter(
  (name) => name !== 'react-native',
)
const withSpecs = libraries.filter(codegenOf)

test.each([
  ['android', 'android', ['incoming-file']],
  ['ios', 'apple', ['stylus']],
])(
  '%s links each native library, in one version',
  (platform, family, local) => {
    const linked = [
      ...Object.keys(autolink('react-native-config', platform).dependencies),
      ...autolink('resolve', family).modules.map(
        ({ packageName }) => packageName,
      ),
    ]
    const native = libraries.filter(
      (name) => has(name, platform) || has(name, family),
    )
    expect(native).toContain('react-native-pdf')
    expect(linked).toEqual(expect.arrayContaining([...native, ...local]))
    expect(autolink('verify', family).duplicates).toEqual([])
  },
)

test.each([
  ['react-native', '@react-native/gradle-plugin'],
  ['expo', 'expo-modules-autolinking'],
])('Gradle finds the plugin that %s takes from %s', (dependent, name) => {
  expect(readJson(resolveFrom(dependent, `${name}/package.json`)).name).toBe(
    name,
  )
})

test.each(withSpecs)("Android's codegen writes the specs of %s", (name) => {
  const { name: library, jsSrcsDir } = codegenOf(name)
  const schema = join(output, `${library}.json`)
  const codegen = dirname(
    resolveFrom('react-native', '@react-native/codegen/package.json'),
  )
  runNode([
    join(codegen, 'lib/cli/combine/combine-js-to-schema-cli.js'),
    ...['--platform', 'android', schema, inPackage(name, jsSrcsDir)],
  ])
  runNode([
    inPackage('react-native', 'scripts/generate-specs-cli.js'),
    ...['--platform', 'android', '--schemaPath', schema],
    ...['--outputDir', join(output, library), '--libraryName', library],
  ])
  expect(fs.readdirSync(join(output, library, 'jni'))).toContain(`${library}.h`)
})

test("iOS's codegen registers the patch's single-page view", () => {
  const pods = join(output, 'ios')
  const generated = join(pods, 'build/generated')
  // CocoaPods leaves the list of libraries here for codegen.
  fs.mkdirSync(join(generated, 'autolinking'), { recursive: true })
  fs.writeFileSync(
    join(generated, 'autolinking/autolinking.json'),
    JSON.stringify(autolink('react-native-config', 'ios')),
  )
  runNode([
    inPackage('react-native', 'scripts/generate-codegen-artifacts.js'),
    ...['-p', resolve(), '-o', pods, '-t', 'ios'],
  ])
  const provider = 'ios/ReactCodegen/RCTThirdPartyComponentsProvider.mm'
  expect(fs.readFileSync(join(generated, provider), 'utf8')).toContain(
    '@"RNPDFPdfView": NSClassFromString(@"RNPDFSinglePageView")',
  )
})

test("expo-constants embeds the app's settings", () => {
  runNode([
    inPackage('expo-constants', 'scripts/getAppConfig.js'),
    resolve(),
    output,
  ])
  expect(readJson(join(output, 'app.config'))).toMatchObject({
    scheme: app.scheme,
    version: app.version,
  })
})

test.each(['react-native-reanimated', 'react-native-worklets'])(
  '%s accepts this React Native',
  (name) => {
    const script = inPackage(name, 'scripts/validate-react-native-version.js')
    expect(() => runNode([script, dependencies['react-native']])).not.toThrow()
  },
)

test('Reanimated accepts this Worklets', () => {
  const script = inPackage(
    'react-native-reanimated',
    'scripts/validate-worklets-build.js',
  )
  expect(() => runNode([script])).not.toThrow()
})
