import { type Page } from '@playwright/test'

import {
  closeDocument,
  enterPage,
  expect,
  fling,
  goToPage,
  holdings,
  importAndOpen,
  importFile,
  indicatedPage,
  mountedPages,
  openDocument,
  paintedPageNumber,
  readView,
  rotateScreen,
  test,
  visiblePages,
  visitPage,
  waitForRest,
  waitForSharp,
} from '@/e2e/support'
import { longDocument, mixedShapeOf } from '@/scripts/documents/long-documents'
import { seededDice } from '@/scripts/documents/manual-text'

/** Room for bounded caches to fill. Keeping one page, reader or worker for each step takes far more. */
const ALLOWED_GROWTH = {
  nodes: 300,
  listeners: 60,
  workers: 2,
  heapMib: 8,
  browserMib: 300,
}

/** Repeats a step, and checks what the app holds at the end against a fifth of the way in. */
const repeatWithoutLeak = async (
  page: Page,
  times: number,
  step: (turn: number) => Promise<void>,
) => {
  for (let turn = 1; turn <= times / 5; turn++) await step(turn)
  const early = await holdings(page)
  for (let turn = times / 5 + 1; turn <= times; turn++) await step(turn)
  for (const [kind, room] of Object.entries(ALLOWED_GROWTH))
    await expect
      .poll(async () => (await holdings(page))[kind] - early[kind], kind)
      .toBeLessThanOrEqual(room)
}

test('500 random jumps land on the right page and leak nothing', async ({
  page,
}) => {
  const dice = seededDice(500)
  await importAndOpen(page, await longDocument('manual-30000'))

  await repeatWithoutLeak(page, 500, async (turn) => {
    const number = 1 + dice(30_000)
    // Every other jump is overtaken by the next, whether it has drawn or not.
    const jump = turn % 10 === 0 ? visitPage : turn % 2 ? enterPage : goToPage
    await jump(page, number)
    expect((await mountedPages(page)).length).toBeLessThanOrEqual(5)
  })
})

test('100 opens and closes keep each place and leak nothing', async ({
  page,
}) => {
  const places = [
    ['manual-3000', 2500],
    ['scan-500mb', 900],
  ] as const
  for (const [name, number] of places) {
    await importFile(page, await longDocument(name))
    await openDocument(page, name)
    await goToPage(page, number)
    await closeDocument(page)
  }

  await repeatWithoutLeak(page, 100, async (turn) => {
    const [name, number] = places[turn % 2]
    await openDocument(page, name)
    expect(await paintedPageNumber(page, number)).toBe(number)
    await closeDocument(page)
  })
})

test('rotating in mid-fling stays near the place, with pages in shape', async ({
  page,
}) => {
  await importAndOpen(page, await longDocument('mixed-sizes'))
  await goToPage(page, 1500)

  for (let turn = 0; turn < 6; turn++) {
    await fling(page, { x: 200, y: 290 }, { x: 200, y: 110 }, 5000)
    const lifted = await readView(page)
    await expect.poll(() => readView(page)).not.toEqual(lifted)
    const before = await indicatedPage(page)
    await rotateScreen(page)
    await waitForRest(page)
    await waitForSharp(page)

    const after = await indicatedPage(page)
    expect(after - before).toBeGreaterThanOrEqual(-2)
    expect(after - before).toBeLessThan(20)
    const shown = await visiblePages(page)
    expect(shown.map(({ number }) => number)).toContain(after)
    shown.forEach(({ number, y, width, height }, index) => {
      const shape = mixedShapeOf(number)
      expect(width / height).toBeCloseTo(shape.width / shape.height)
      expect(y + height).toBeLessThanOrEqual(shown[index + 1]?.y ?? Infinity)
    })
  }
})
