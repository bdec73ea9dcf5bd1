const { withAppDelegate } = require('expo/config-plugins')

const ANCHOR = '  // Linking API\n'

// A debug build has no bundle until its launcher has picked one.
const OVERRIDE = `#if !DEBUG
  public override func application(
    _ application: UIApplication,
    performFetchWithCompletionHandler completionHandler: @escaping (UIBackgroundFetchResult) -> Void
  ) {
    if let factory = reactNativeFactory {
      factory.rootViewFactory.initializeReactHost(
        launchOptions: nil,
        bundleConfiguration: factory.bundleConfiguration,
        devMenuConfiguration: RCTDevMenuConfiguration())
    }
    super.application(application, performFetchWithCompletionHandler: completionHandler)
  }
#endif

`

/**
 * Expo starts React Native when a scene connects, and iOS may launch the app
 * for a background fetch with none. The task would then wait unanswered until
 * iOS ends the app. This starts JavaScript with no view, unless it is running.
 */
module.exports = (config) =>
  withAppDelegate(config, (mod) => {
    const { contents } = mod.modResults
    if (contents.includes(OVERRIDE)) return mod
    if (!contents.includes(ANCHOR))
      throw new Error(`AppDelegate.swift has no "${ANCHOR.trim()}" line.`)
    mod.modResults.contents = contents.replace(ANCHOR, OVERRIDE + ANCHOR)
    return mod
  })
