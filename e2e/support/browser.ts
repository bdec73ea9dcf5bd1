import { CHROMIUM_NAMES, findProgram } from '@/scripts/find-program'

export const LOOPBACK_HOSTS = ['127.0.0.1', 'localhost']

// Chromium heeds only the last such list, so this one replaces Playwright's.
const UNWANTED_FEATURES = [
  // The address bar's hidden pop-ups take most of a second of CPU at each start.
  'WebUIOmniboxPopup',
  'WebUIOmniboxAimPopup',
  // These call home.
  'AimEnabled',
  'MediaRouter',
  'NetworkTimeServiceQuerying',
  'OptimizationHints',
  'PreconnectToSearch',
  // These get in automation's way.
  'AvoidUnnecessaryBeforeUnloadCheckSync',
  'DestroyProfileOnBrowserClose',
  'HttpsUpgrades',
  'PaintHolding',
]

export const LAUNCH_OPTIONS = {
  executablePath: findProgram(...CHROMIUM_NAMES),
  args: [
    '--disable-background-networking',
    '--disable-component-update',
    '--disable-sync',
    '--disable-quic',
    '--use-fake-device-for-media-stream',
    `--disable-features=${UNWANTED_FEATURES.join()}`,
    `--host-resolver-rules=MAP * ~NOTFOUND${LOOPBACK_HOSTS.map((host) => `, EXCLUDE ${host}`).join('')}`,
  ],
}

export const SCREEN_SCALE = 2

const touchScreen = (width: number, height: number) => ({
  viewport: { width, height },
  deviceScaleFactor: SCREEN_SCALE,
  hasTouch: true,
  isMobile: true,
  locale: 'en-US',
})

export const PHONE = touchScreen(390, 844)
export const TABLET = touchScreen(820, 1180)
