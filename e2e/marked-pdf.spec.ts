import { execFileSync } from 'node:child_process'

import sharp from 'sharp'

import {
  expect,
  handLeaves,
  importAndOpen,
  penStroke,
  straightLine,
  test,
} from '@/e2e/support'
import { placesOn, storedStrokes } from '@/e2e/support/ink'
import { smallDocument } from '@/scripts/documents/small-document'

const run = (program: string, ...args: string[]) => execFileSync(program, args)

test('ink leaves the app in a PDF', { tag: '@phone' }, async ({ page }) => {
  const buffer = smallDocument({
    pageCount: 3,
    shapes: {
      1: { width: 612, height: 792, rotate: 90, cropOrigin: [40, 70] },
    },
  })
  await importAndOpen(page, { name: 'Manual.pdf', buffer })
  await page.getByTestId('reader-share').tap()
  await page.getByTestId('share-marked-pages').tap()
  await expect(page.getByText('No page has marks')).toBeVisible()
  await page.getByTestId('sheet-close').tap()

  await page.getByTestId('reader-annotate').tap()
  await page.getByTestId('tool-pen-1').tap()
  const at = await placesOn(page)
  await penStroke(page, straightLine(at(100, 400), at(300, 400)))
  await storedStrokes(page, 1)
  await handLeaves(page)
  await page.getByTestId('reader-share').tap()

  for (const [choice, name, pageCount] of [
    ['share-marked-pdf', 'Manual (marked).pdf', 3],
    ['share-marked-pages', 'Manual (marked pages).pdf', 1],
  ] as const) {
    const [download] = await Promise.all([
      page.waitForEvent('download'),
      page.getByTestId(choice).tap(),
    ])
    expect(download.suggestedFilename()).toBe(name)
    const path = await download.path()
    run('qpdf', '--check', path)
    expect(Number(run('qpdf', '--show-npages', path))).toBe(pageCount)
    const around = '-png -cropbox -r 144 -l 1 -x 400 -y 796 -W 4 -H 8'
    const ink = run('pdftoppm', ...around.split(' '), path)
    expect((await sharp(ink).stats()).channels[0].min).toBeLessThan(60)
  }
})
