/** The engine's fallback fonts: asset numbers on a phone, addresses in the browser. */
export const FONT_ASSETS = {
  'DroidSansFallback.ttf': require('./DroidSansFallback.ttf'),
  'LiberationMono-Bold.ttf': require('./LiberationMono-Bold.ttf'),
  'LiberationMono-BoldItalic.ttf': require('./LiberationMono-BoldItalic.ttf'),
  'LiberationMono-Italic.ttf': require('./LiberationMono-Italic.ttf'),
  'LiberationMono-Regular.ttf': require('./LiberationMono-Regular.ttf'),
  'LiberationSans-Bold.ttf': require('./LiberationSans-Bold.ttf'),
  'LiberationSans-BoldItalic.ttf': require('./LiberationSans-BoldItalic.ttf'),
  'LiberationSans-Italic.ttf': require('./LiberationSans-Italic.ttf'),
  'LiberationSans-Regular.ttf': require('./LiberationSans-Regular.ttf'),
  'LiberationSerif-Bold.ttf': require('./LiberationSerif-Bold.ttf'),
  'LiberationSerif-BoldItalic.ttf': require('./LiberationSerif-BoldItalic.ttf'),
  'LiberationSerif-Italic.ttf': require('./LiberationSerif-Italic.ttf'),
  'LiberationSerif-Regular.ttf': require('./LiberationSerif-Regular.ttf'),
}
