const { withMainActivity } = require('expo/config-plugins')

const ANCHOR = '    super.onCreate(null)\n'

const RESET = `    if (savedInstanceState != null || (intent.flags and android.content.Intent.FLAG_ACTIVITY_LAUNCHED_FROM_HISTORY) != 0) {
      intent = android.content.Intent(android.content.Intent.ACTION_MAIN)
    }
`

/**
 * Android starts an activity that it has ended with its first intent again. If
 * that brought a PDF, each return to the app would open it, even once deleted.
 */
module.exports = (config) =>
  withMainActivity(config, (mod) => {
    const { contents } = mod.modResults
    if (contents.includes(RESET)) return mod
    if (!contents.includes(ANCHOR))
      throw new Error(`MainActivity.kt has no "${ANCHOR.trim()}" line.`)
    mod.modResults.contents = contents.replace(ANCHOR, RESET + ANCHOR)
    return mod
  })
