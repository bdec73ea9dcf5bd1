import { CHROMIUM_NAMES, findProgram } from '@/scripts/find-program'

export const LOOPBACK_HOSTS = ['127.0.0.1', 'localhost']

export const LAUNCH_OPTIONS = {
  executablePath: findProgram(...CHROMIUM_NAMES),
  args: [
    '--disable-background-networking',
    '--disable-component-update',
    '--disable-sync',
    '--disable-quic',
    `--host-resolver-rules=MAP * ~NOTFOUND${LOOPBACK_HOSTS.map((host) => `, EXCLUDE ${host}`).join('')}`,
  ],
}

const touchScreen = (width: number, height: number) => ({
  viewport: { width, height },
  deviceScaleFactor: 2,
  hasTouch: true,
  isMobile: true,
  locale: 'en-US',
})

export const PHONE = touchScreen(390, 844)
export const TABLET = touchScreen(820, 1180)
