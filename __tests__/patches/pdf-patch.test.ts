import { spawnSync } from 'node:child_process'
import {
  mkdirSync,
  mkdtempSync,
  readFileSync,
  realpathSync,
  rmSync,
  writeFileSync,
} from 'node:fs'
import { createRequire } from 'node:module'
import { tmpdir } from 'node:os'
import { basename, dirname, join } from 'node:path'

const LIBRARY = realpathSync('node_modules/react-native-pdf')
const folder = mkdtempSync(join(tmpdir(), 'pdf-patch-'))
afterAll(() => rmSync(folder, { recursive: true }))

const read = (...path) => readFileSync(join(...path), 'utf8')

const changed = (ending) =>
  [...read('patches/react-native-pdf@7.0.5.patch').matchAll(/^\+{3} b\/(.*)/gm)]
    .map(([, path]) => join(LIBRARY, path))
    .filter((path) => path.endsWith(ending))

const complaints = (program, ...args) => {
  const { error, stderr } = spawnSync(program, args, { encoding: 'utf8' })
  if (error) throw error
  return stderr
}

/** A copy of the file that lacks its last semicolon. */
const broken = (path) => {
  const copy = join(folder, basename(path))
  writeFileSync(copy, read(path).replace(/;([^;]*)$/, '$1'))
  return copy
}

test("every changed Java file passes javac's parser", () => {
  const parse = (...files) =>
    complaints(
      'javac',
      '-XDshould-stop.ifNoError=PARSE',
      '-XDshould-stop.ifError=PARSE',
      ...files,
    )
  const files = changed('.java')
  expect(parse(...files)).toBe('')
  expect(parse(broken(files[0]))).toContain("';' expected")
})

test('every changed Objective-C++ file passes clang', () => {
  const files = changed('.mm')
  const sources = [...files, ...changed('.h')].map((path) => read(path)).join()
  for (const [, header] of sources.matchAll(/#import <(.*)>/g)) {
    mkdirSync(join(folder, dirname(header)), { recursive: true })
    writeFileSync(join(folder, header), '')
  }
  const parse = (...paths) =>
    complaints(
      'clang',
      ...['-fsyntax-only', '-std=c++20', '-Wall', '-fblocks', '-fobjc-arc'],
      ...['-fobjc-runtime=ios-16.4', '-I', folder, '-I', dirname(files[0])],
      ...['-include', join(__dirname, 'ios-stand-in.h'), ...paths],
    )
  expect(parse(...files)).toBe('')
  expect(parse(broken(files[0]))).toContain("expected ';'")
})

test("React Native's codegen writes what the native views build on", () => {
  const load = createRequire(realpathSync('node_modules/react-native/index.js'))
  const { FlowParser } = load('@react-native/codegen/lib/parsers/flow/parser')
  const codegen = load('@react-native/codegen/lib/generators/RNCodegen')
  const spec = join(LIBRARY, 'fabric/RNPDFPdfNativeComponent.js')
  codegen.generate(
    {
      libraryName: 'rnpdf',
      schema: new FlowParser().parseFile(spec),
      outputDirectory: folder,
    },
    { generators: ['componentsAndroid', 'componentsIOS'] },
  )

  const setters = (java) =>
    [...java.matchAll(/void (set\w+)\(\w+ view, (?:@Nullable )?(\w+)/g)]
      .map(([, name, type]) => `${name} ${type}`)
      .sort()
  const managers = join(folder, 'java/com/facebook/react/viewmanagers')
  expect(setters(read(changed('SinglePageManager.java')[0]))).toEqual(
    setters(read(managers, 'RNPDFPdfViewManagerInterface.java')),
  )
  const headers = join(folder, 'react/renderer/components/rnpdf')
  for (const field of ['string path{', 'int page{', 'string password{'])
    expect(read(headers, 'Props.h')).toContain(field)
  expect(read(headers, 'EventEmitters.h')).toContain(
    'void onChange(OnChange value) const;',
  )
})

test("both platforms put the single-page view behind the library's component", () => {
  const { codegenConfig } = JSON.parse(read(LIBRARY, 'package.json'))
  expect(codegenConfig.ios.componentProvider).toEqual({
    RNPDFPdfView: 'RNPDFSinglePageView',
  })
  const [, podSources] = read(changed('.podspec')[0]).match(/source_files(.*)/)
  for (const path of changed('.mm'))
    expect(podSources).toContain(basename(path, '.mm'))

  expect(read(changed('Package.java')[0]).match(/new \w+Manager/g)).toEqual([
    'new SinglePageManager',
  ])
  expect(read(changed('SinglePageManager.java')[0])).toContain('"RNPDFPdfView"')
})
