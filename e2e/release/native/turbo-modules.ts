import { moduleRegistry } from './quiet-module'

export const SCREEN = { width: 390, height: 844 }
export const SAFE_AREA = {
  frame: { x: 0, y: 0, ...SCREEN },
  insets: { top: 47, right: 0, bottom: 34, left: 0 },
}
const SCALE = 3

const constants = (values) => ({ ...values, getConstants: () => values })

const dimensions = (platform) => {
  const unit = platform === 'ios' ? 1 : SCALE
  const size = {
    width: SCREEN.width * unit,
    height: SCREEN.height * unit,
    scale: SCALE,
    fontScale: 1,
  }
  return platform === 'ios'
    ? { window: size, screen: size }
    : { windowPhysicalPixels: size, screenPhysicalPixels: size }
}

const BUNDLE_URLS = {
  android: 'assets://index.android.bundle',
  ios: 'file:///PdfReaderNotebook.app/main.jsbundle',
}

/** React Native's own modules, the small ones of its libraries, and `others`. */
export const installTurboModules = (machine, app, appState, others) => {
  const { platform } = machine
  const noLink = { getInitialURL: async () => null }
  const modules = moduleRegistry(
    {
      Appearance: { getColorScheme: () => 'light' },
      AppState: constants({ initialAppState: appState }),
      DeviceInfo: constants({ Dimensions: dimensions(platform) }),
      I18nManager: constants({ isRTL: false }),
      IntentAndroid: noLink,
      LinkingManager: noLink,
      NativeMicrotasksCxx: {
        queueMicrotask: (work) => queueMicrotask(machine.guarded(work)),
      },
      PlatformConstants: constants({
        Version: 36,
        osVersion: '27.0',
        interfaceIdiom: 'phone',
        reactNativeVersion: { major: 0, minor: 86, patch: 3 },
      }),
      RNCSafeAreaContext: constants({ initialWindowMetrics: SAFE_AREA }),
      SourceCode: constants({ scriptURL: BUNDLE_URLS[platform] }),
      TcpSockets: {
        listen: (id, { host }) =>
          machine.later(() =>
            app.__rctDeviceEventEmitter.emit('listening', {
              id,
              connection: { localAddress: host, localPort: 49152 },
            }),
          ),
      },
      ...others,
    },
    (members) => ({ getConstants: () => ({}), ...members }),
  )
  app.nativeModuleProxy = modules
}
