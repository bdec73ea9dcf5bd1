import { execFileSync } from 'node:child_process'
import fs from 'node:fs'
import { tmpdir } from 'node:os'
import { join, resolve } from 'node:path'

import { LANGUAGES } from '@/constants/languages'
import english from '@/i18n/prompts/en.json'
import { dependencies } from '@/package.json'
import { NATIVE_BUILD_ENV } from '@/scripts/native-build-tools'

const copy = fs.mkdtempSync(join(tmpdir(), 'prebuild-'))
const read = (path) => fs.readFileSync(join(copy, path), 'utf8')
const TAGS = LANGUAGES.map((code) => (code === 'zh' ? 'zh-Hans' : code))
const APP_DELEGATE = 'ios/PdfReaderNotebook/AppDelegate.swift'
let manifest
let plist

beforeAll(() => {
  for (const name of ['app.json', 'package.json'])
    fs.copyFileSync(name, join(copy, name))
  for (const name of ['assets', 'i18n', 'node_modules', 'plugins'])
    fs.symlinkSync(resolve(name), join(copy, name))
  execFileSync(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'prebuild', '--no-install'],
    {
      cwd: copy,
      stdio: 'pipe',
      env: { ...NATIVE_BUILD_ENV, CI: '1' },
    },
  )
  manifest = read('android/app/src/main/AndroidManifest.xml')
  plist = read('ios/PdfReaderNotebook/Info.plist').replace(/>\s+</g, '><')
}, 240_000)

afterAll(() => fs.rmSync(copy, { recursive: true }))

const permissionsIn = (xml) =>
  [...xml.matchAll(/<uses-permission\s[^>]*?permission\.(\w+)"[^>]*>/g)].map(
    ([tag, name]) => ({ name, isRemoved: tag.includes('node="remove"') }),
  )

const plistValue = (key) =>
  new RegExp(`<key>${key}</key>(<(\\w+)>.*?</\\2>|<\\w+/>)`).exec(plist)?.[1]

describe('Android', () => {
  test("keeps only these permissions, its libraries' own included", () => {
    const asked = Object.keys(dependencies)
      .map(
        (name) => `node_modules/${name}/android/src/main/AndroidManifest.xml`,
      )
      .filter(fs.existsSync)
      .map(read)
      .concat(manifest)
      .flatMap(permissionsIn)
    const kept = new Set(asked.map(({ name }) => name))
    for (const { name, isRemoved } of permissionsIn(manifest))
      if (isRemoved) kept.delete(name)
    expect([...kept].sort()).toEqual([
      'ACCESS_NETWORK_STATE',
      'ACCESS_WIFI_STATE',
      'CAMERA',
      'INTERNET',
      'RECEIVE_BOOT_COMPLETED',
      'WAKE_LOCK',
    ])
  })

  test('allows plain HTTP in a release, and sends nothing to a cloud backup', () => {
    expect(manifest).toContain('android:usesCleartextTraffic="true"')
    expect(manifest).toContain('android:allowBackup="false"')
  })

  test('turns with the device without restarting', () => {
    expect(manifest).toContain('android:screenOrientation="unspecified"')
    expect(manifest).toMatch(/configChanges="[^"]*orientation\|screenSize/)
  })

  test("offers each language in the system's settings, and switches without restarting", () => {
    const offered = read('android/app/src/main/res/xml/locales_config.xml')
    for (const tag of TAGS) expect(offered).toContain(`"${tag}"`)
    expect(manifest).toMatch(/configChanges="[^"]*locale/)
  })

  test('is offered to open and to receive PDFs, and nothing else', () => {
    const filters = manifest
      .match(/<intent-filter.*?<\/intent-filter>/gs)
      .filter((filter) => filter.includes('mimeType'))
      .map((filter) =>
        [...filter.matchAll(/android:(?:name|scheme|mimeType)="(.*?)"/g)]
          .map(([, value]) => value.split('.').at(-1))
          // expo-dev-client adds its scheme to each VIEW filter.
          .filter((value) => !value.startsWith('exp+'))
          .sort()
          .join(' '),
      )
    expect(filters.sort()).toEqual([
      'BROWSABLE DEFAULT VIEW application/pdf content',
      'DEFAULT SEND application/pdf',
      'DEFAULT SEND_MULTIPLE application/pdf',
    ])
  })

  test('hears of a PDF in its one activity, and not again when that is restored', () => {
    expect(manifest).toContain('android:launchMode="singleTask"')
    expect(read('android/app/src/main/res/values/strings.xml')).toMatch(
      /"share_into_scheme"[^>]*>pdfreadernotebook</,
    )
    expect(
      read('android/app/src/main/java/app/pdfreadernotebook/MainActivity.kt'),
    ).toMatch(/LAUNCHED_FROM_HISTORY.*ACTION_MAIN.*super\.onCreate\(null\)/s)
  })

  test("can fetch and package react-native-pdf's libraries", () => {
    expect(read('android/build.gradle')).toContain('jitpack.io')
    expect(read('android/app/build.gradle')).toContain('libc++_shared.so')
  })
})

describe('iOS', () => {
  test('asks only for the camera, the local network and chosen photos, in its own words', () => {
    expect(plist.match(/NS\w+UsageDescription/g).sort()).toEqual([
      'NSCameraUsageDescription',
      'NSLocalNetworkUsageDescription',
      'NSPhotoLibraryUsageDescription',
    ])
    for (const [key, prompt] of Object.entries(english.ios))
      expect(plistValue(key)).toBe(`<string>${prompt}</string>`)
  })

  test.each(TAGS)('has each prompt in %s', (tag) => {
    expect(plistValue('CFBundleLocalizations')).toContain(`>${tag}<`)
    const prompts = [
      ...read(
        `ios/PdfReaderNotebook/Supporting/${tag}.lproj/InfoPlist.strings`,
      ).matchAll(/^(\w+) = "([^"]+)";$/gm),
    ]
    expect(prompts.map(([, key]) => key)).toEqual(Object.keys(english.ios))
    for (const [, key, prompt] of prompts)
      expect(prompt === english.ios[key]).toBe(tag === 'en')
  })

  test('is offered to open PDFs, and is given a copy of each', () => {
    expect(plist).toMatch(
      /<key>CFBundleDocumentTypes<\/key><array><dict>.*?<key>LSItemContentTypes<\/key><array><string>com\.adobe\.pdf<\/string><\/array><\/dict><\/array>/,
    )
    expect(plistValue('LSSupportsOpeningDocumentsInPlace')).toBe('<false/>')
    expect(read(APP_DELEGATE)).toContain(
      'RCTLinkingManager.application(app, open: url',
    )
  })

  test('runs in the background only to fetch', () => {
    expect(plistValue('UIBackgroundModes')).toBe(
      '<array><string>fetch</string></array>',
    )
  })

  // iOS 27 ends an app without scenes at launch.
  test('adopts the scene life cycle, with one scene', () => {
    expect(plist).toContain('<key>UIApplicationSceneManifest</key>')
    expect(plistValue('UISceneDelegateClassName')).toBe(
      '<string>EXExpoAppSceneDelegate</string>',
    )
    expect(plistValue('UIApplicationSupportsMultipleScenes')).toBe('<false/>')
    expect(read(APP_DELEGATE)).toContain('ExpoReactNativeFactoryProvider {')
    expect(read(APP_DELEGATE)).not.toContain('startReactNative')
  })

  test('starts JavaScript for a background fetch that has no scene', () => {
    expect(read(APP_DELEGATE)).toMatch(
      /class AppDelegate.*performFetch.*initializeReactHost.*super\.application\(application, performFetch.*class ReactNativeDelegate/s,
    )
  })

  // Any narrower key beside this one makes iOS ignore it.
  test('allows plain HTTP to any server', () => {
    expect(plistValue('NSAppTransportSecurity')).toBe(
      '<dict><key>NSAllowsArbitraryLoads</key><true/></dict>',
    )
  })

  test('runs on iPhone and iPad, upright and sideways, at full frame rate', () => {
    expect(read('ios/PdfReaderNotebook.xcodeproj/project.pbxproj')).toContain(
      'TARGETED_DEVICE_FAMILY = "1,2"',
    )
    for (const device of ['', '~ipad'])
      for (const turn of ['Portrait<', 'LandscapeLeft', 'LandscapeRight'])
        expect(
          plistValue(`UISupportedInterfaceOrientations${device}`),
        ).toContain(turn)
    expect(plistValue('CADisableMinimumFrameDurationOnPhone')).toBe('<true/>')
  })
})
