import { mkdtemp, rm } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import { join } from 'node:path'

import { expect, test as base } from '@playwright/test'

import { LOOPBACK_HOSTS } from './browser'

const leavesTheDevice = (address: string) => {
  const { hostname } = new URL(address)
  return hostname !== '' && !LOOPBACK_HOSTS.includes(hostname)
}

/**
 * Each test starts on the Library of a fresh install. It fails on an uncaught
 * error, and on a request to any host but loopback.
 */
export const test = base.extend<{ faults: string[] }, { appUrl: string }>({
  appUrl: [process.env.APP_URL!, { scope: 'worker' }],

  baseURL: ({ appUrl }, provide) => provide(appUrl),

  // eslint-disable-next-line no-empty-pattern -- Playwright reads the pattern
  faults: async ({}, provide) => {
    const faults: string[] = []
    await provide(faults)
    expect(faults, 'uncaught errors and outside requests').toEqual([])
  },

  // A private window keeps its files in memory; a profile keeps them on disk, as users' do.
  context: async ({ playwright, launchOptions, faults }, provide) => {
    const profile = await mkdtemp(join(tmpdir(), 'pdf-reader-profile-'))
    const context = await playwright.chromium.launchPersistentContext(
      profile,
      launchOptions,
    )
    context.on('weberror', (event) =>
      faults.push(event.error().stack || event.error().message),
    )
    context.on('request', (request) => {
      if (leavesTheDevice(request.url()))
        faults.push(`Request to ${request.url()}`)
    })
    await provide(context)
    await context.close()
    await rm(profile, { recursive: true, maxRetries: 5 })
  },

  page: async ({ context }, provide) => {
    const [page] = context.pages()
    await page.goto('/')
    await provide(page)
  },
})
