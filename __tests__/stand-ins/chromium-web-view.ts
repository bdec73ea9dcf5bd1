import { Platform } from 'react-native'

import { LAUNCH_OPTIONS } from '@/e2e/support/browser'

import { requireInNode } from './node-side'
import { webViews } from './web-view'

const openPage = (browser, uri, props) => {
  let isClosed = false
  const fire = (name, nativeEvent = {}) => {
    if (!isClosed) props()[name]({ nativeEvent })
  }
  const opening = browser.newPage().then(async (page) => {
    page.on('crash', () =>
      fire(
        Platform.OS === 'ios'
          ? 'onContentProcessDidTerminate'
          : 'onRenderProcessGone',
      ),
    )
    await page.exposeFunction('toApp', (data) => fire('onMessage', { data }))
    await page.addInitScript(
      'window.ReactNativeWebView = { postMessage: (data) => void toApp(data) }',
    )
    page
      .goto(uri)
      .catch(({ message }) => fire('onError', { description: message }))
    return page
  })
  const inPage = (run) => opening.then(run).catch(() => {})
  const target = Platform.OS === 'ios' ? 'window' : 'document'
  return {
    opening,
    post: (data) =>
      inPage((page) =>
        page.evaluate(
          `${target}.dispatchEvent(new MessageEvent('message', ${JSON.stringify({ data })}))`,
        ),
      ),
    crash: () =>
      inPage(async (page) => {
        const session = await page.context().newCDPSession(page)
        await session.send('Page.crash')
      }),
    close: () => {
      isClosed = true
      void inPage((page) => page.close())
    },
  }
}

/** Call at the top of a test file. */
export const runWebViewsInChromium = () => {
  let browser
  beforeAll(async () => {
    // The page's events come in their own time, outside any `act`.
    globalThis.IS_REACT_ACT_ENVIRONMENT = false
    const { chromium } = requireInNode('@playwright/test')
    browser = await chromium.launch(LAUNCH_OPTIONS)
    webViews.open = (uri, props) => openPage(browser, uri, props)
  })
  afterAll(() => browser.close())
}
