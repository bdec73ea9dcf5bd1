import { mkdtemp, rm } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import { join } from 'node:path'

import { type BrowserContext, type Page } from '@playwright/test'

import { test as base } from './fixtures'

interface KillableApp {
  page: Page
  /** Sends SIGKILL to every process of this test's browser. */
  kill: () => Promise<void>
  /** Starts a browser on the same profile. One that still runs quits in good order first. */
  start: () => Promise<Page>
}

const processesOf = async (context: BrowserContext) => {
  const session = await context.browser()!.newBrowserCDPSession()
  const { processInfo } = await session.send('SystemInfo.getProcessInfo')
  return processInfo.map(({ id }) => id)
}

/** A crash of one page spares localStorage, which another process writes. This spares nothing. */
export const test = base.extend<{ app: KillableApp }>({
  app: async ({ playwright, launchOptions, faults }, provide) => {
    const profile = await mkdtemp(join(tmpdir(), 'pdf-reader-profile-'))
    let context: BrowserContext | undefined
    const app = {
      start: async () => {
        await context?.close()
        context = await playwright.chromium.launchPersistentContext(
          profile,
          launchOptions,
        )
        context.on('weberror', (event) => faults.push(event.error().message))
        app.page = context.pages()[0]
        await app.page.goto('/')
        return app.page
      },
      kill: async () => {
        const closed = context!.waitForEvent('close')
        for (const id of await processesOf(context!)) {
          try {
            process.kill(id, 'SIGKILL')
          } catch {
            // It ended with its parent.
          }
        }
        await closed
      },
    } as KillableApp
    await app.start()
    await provide(app)
    await context?.close()
    await rm(profile, { recursive: true, maxRetries: 5 })
  },
})
