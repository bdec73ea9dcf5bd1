// Runs the bundles that `scripts/bundle-phones.ts` made. It uses Node's test
// runner, which unlike Jest fails on an unhandled rejection.
import fs from 'node:fs'
import { extname } from 'node:path'
import { after, before, describe, test } from 'node:test'

import { expect } from '@playwright/test'

import { removeDisk } from '@/__tests__/stand-ins/expo-file-system'
import { askedPlatforms, releaseFolder } from '@/scripts/native-build-tools'

import { watchPages } from './page-views'
import { startPhone } from './phone'
import { installReleasedStore, TAB } from './released-store'

const LEFT_AT = 2500
const PAUSE_MS = 3000
const MOST_VIEWS_PER_PAGE = 1.2

after(removeDisk)

for (const platform of askedPlatforms()) {
  describe(`the ${platform} release`, () => {
    let phone, store, pages
    const viewport = () => phone.views.byTestId('reader-viewport')
    const savedPosition = () => JSON.parse(store.values.get(`position/${TAB}`))
    const dragAndPause = async (distance, speed) => {
      await phone.drag(viewport(), distance, speed)
      await phone.wait(PAUSE_MS)
    }

    before(async () => {
      store = await installReleasedStore(LEFT_AT - 1)
      phone = startPhone(platform, store, 'active')
      pages = watchPages(phone.views)
      phone.showScreen()
      await phone.wait(PAUSE_MS)
    })

    /** After any step nothing has thrown, and the pages in view came first. */
    const step = (name, work) =>
      test(name, async (t) => {
        try {
          await work(t)
        } finally {
          // A fault of the app's explains more than the assertion that it broke.
          expect(phone.faults.splice(0)).toEqual([])
        }
        expect(pages.outOfTurn.splice(0)).toEqual([])
        const visible = pages.visible()
        expect(visible).not.toEqual([])
        expect(pages.withViews()).toEqual(expect.arrayContaining(visible))
        expect(pages.withViews().length).toBeLessThanOrEqual(visible.length + 2)
      })

    step('resumes at the page where 0.1.0 was left', () => {
      expect(pages.visible()).toEqual([LEFT_AT, LEFT_AT + 1])
      expect(pages.mounts[0]).toBe(LEFT_AT)
      expect(pages.mounts).toEqual([...new Set(pages.mounts)])
    })

    for (const [way, distance] of [
      ['forwards', 130],
      ['backwards', -130],
    ])
      step(`mounts each page once in reading ${way} with pauses`, async (t) => {
        const [from] = pages.visible()
        const mountsBefore = pages.mounts.length
        for (let drag = 0; drag < 45; drag++) await dragAndPause(distance)
        const passed = (pages.visible()[0] - from) * Math.sign(distance)
        const made = pages.mounts.length - mountsBefore
        t.diagnostic(`${made} native views for ${passed} pages`)
        expect(passed).toBeGreaterThanOrEqual(10)
        expect(made / passed).toBeLessThanOrEqual(MOST_VIEWS_PER_PAGE)
      })

    for (const speed of [2000, 8000, -8000])
      step(
        `flings at ${speed} points a second, and saves where it stops`,
        async () => {
          const [from] = pages.visible()
          await dragAndPause(Math.sign(speed) * 100, speed)
          await phone.wait(PAUSE_MS)
          const [to] = pages.visible()
          expect((to - from) * Math.sign(speed)).toBeGreaterThanOrEqual(
            Math.abs(speed) / 2000,
          )
          expect(Math.abs(savedPosition().page + 1 - to)).toBeLessThanOrEqual(1)
        },
      )

    step('pinches to twice the size, and draws the page again', async () => {
      const { zoom } = savedPosition()
      const mountsBefore = pages.mounts.length
      await phone.pinch(viewport(), 2)
      await phone.wait(PAUSE_MS)
      expect(savedPosition().zoom / zoom).toBeCloseTo(2)
      expect(pages.mounts.slice(mountsBefore)).toContain(pages.visible()[0])
    })
  })

  test(`the ${platform} release answers a background fetch with no screen`, async () => {
    const store = await installReleasedStore(LEFT_AT - 1)
    const phone = startPhone(platform, store, 'background')
    phone.runTask('webdav-sync')
    await phone.wait(PAUSE_MS)
    expect(phone.faults).toEqual([])
    expect(phone.answeredTasks).toEqual(['webdav-sync'])
  })

  test(`the ${platform} release carries the engine's files`, () => {
    const kinds = fs
      .readdirSync(releaseFolder(platform), { recursive: true })
      .map((name) => extname(name))
    expect(kinds).toEqual(expect.arrayContaining(['.html', '.script', '.wasm']))
  })
}
