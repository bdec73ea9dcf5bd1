import {
  expect,
  importAndOpen,
  penStroke,
  rotateScreen,
  straightLine,
  test,
} from '@/e2e/support'
import { placesOn, storedStrokes } from '@/e2e/support/ink'
import { pdf } from '@/e2e/support/library'

test(
  'one toolbar serves both panes of a split',
  { tag: '@tablet' },
  async ({ page }) => {
    await importAndOpen(page, pdf('Pump.pdf', 9))
    await rotateScreen(page)
    await page.getByTestId('reader-annotate').tap()
    await page.getByTestId('reader-split').tap()
    const [left, right] = ['left', 'right'].map((side) =>
      page.getByTestId(`pane-${side}`),
    )
    await right.getByTestId('page-indicator').tap()
    await page.getByTestId('page-input').tap()
    await page.keyboard.type('5\n')
    await right.getByTestId('page-5').waitFor()

    const toolbar = page.getByRole('toolbar', { name: 'Drawing tools' })
    await expect(toolbar).toHaveCount(1)
    expect((await toolbar.boundingBox()).height).toBeLessThan(60)

    for (const [pane, pageNumber] of [
      [right, 5],
      [left, 1],
    ] as const) {
      const at = await placesOn(pane, pageNumber)
      await penStroke(page, straightLine(at(200, 300), at(400, 300)))
      await toolbar.getByTestId('tool-pen-1').tap()
    }
    await storedStrokes(page, 2)
    await toolbar.getByLabel('Undo').tap()
    expect(await storedStrokes(page, 1)).toMatchObject([{ pageIndex: 4 }])

    await page.getByTestId('reader-annotate').tap()
    await expect(toolbar).toHaveCount(0)
  },
)
