import {
  doubleTap,
  expect,
  goToPage,
  importAndOpen,
  indicatedPage,
  readView,
  tap,
  test,
  waitForRest,
  waitForSharp,
} from '@/e2e/support'
import { createPdfWriter, ref } from '@/scripts/documents/pdf-writer'

const lineTop = (line) => 100 + line * 100

/** Twenty pages, each with a link for each action. "wiring" names a place on page 12. */
const volume = (name, actions = []) => {
  const parts = []
  const pdf = createPdfWriter((bytes) => parts.push(bytes))
  const root = pdf.reserve()
  const links = actions.map(
    (action, line) =>
      `<</Subtype/Link/Rect[100 ${792 - lineTop(line)} 500 ${772 - lineTop(line)}]/A<<${action}>>>>`,
  )
  const text = ref(pdf.deflated('100 100 400 600 re S'))
  const pages = Array.from({ length: 20 }, () =>
    ref(
      pdf.object(
        `<</Type/Page/Parent ${ref(root)}/Contents ${text}/Annots[${links.join('')}]>>`,
      ),
    ),
  )
  pdf.object(
    `<</Type/Pages/Count 20/Kids[${pages.join(' ')}]/MediaBox[0 0 612 792]>>`,
    root,
  )
  const entry = pdf.object(
    '<</Title(Wiring)/A<</S/GoToR/F(Two.pdf)/D(wiring)>>>>',
  )
  const names = `/Names<</Dests<</Names[(wiring)[${pages[11]}/XYZ 0 592 0]]>>>>`
  pdf.finish(
    pdf.object(
      `<</Type/Catalog/Pages ${ref(root)}${names}/Outlines<</First ${ref(entry)}>>>>`,
    ),
  )
  return { name, buffer: Buffer.concat(parts) }
}

const linkPoint = async (page, pageNumber, line) => {
  const box = await page.getByTestId(`page-${pageNumber}`).boundingBox()
  const zoom = box.width / 612
  return { x: box.x + box.width / 2, y: box.y + (lineTop(line) + 10) * zoom }
}
const tapLink = async (page, pageNumber, line) =>
  tap(page, await linkPoint(page, pageNumber, line))
const expectPage = (page, number) =>
  expect.poll(() => indicatedPage(page)).toBe(number)

const PHONE = { tag: '@phone' }
const named = (name) => `/S/Named/N/${name}`

test('named actions move through the document', PHONE, async ({ page }) => {
  const names = ['NextPage', 'PrevPage', 'LastPage', 'FirstPage', 'GoBack']
  await importAndOpen(page, volume('One.pdf', names.map(named)))
  let at = 1
  for (const [name, then] of [
    ['NextPage', 2],
    ['NextPage', 3],
    ['PrevPage', 2],
    ['LastPage', 20],
    ['FirstPage', 1],
    ['GoBack', 20],
  ]) {
    await tapLink(page, at, names.indexOf(name))
    await expectPage(page, (at = then))
    await waitForRest(page)
  }
})

test('a double tap on a link only zooms', PHONE, async ({ page }) => {
  await importAndOpen(page, volume('One.pdf', [named('LastPage')]))
  const { zoom } = await readView(page)
  await doubleTap(page, await linkPoint(page, 1, 0))
  await expect
    .poll(async () => (await readView(page)).zoom)
    .toBeGreaterThan(zoom)
  // A link that still waited would fire before this later timer of the page's.
  await page.evaluate(() => new Promise((done) => setTimeout(done, 600)))
  expect(await indicatedPage(page)).toBe(1)
  await expect(page.getByTestId('history-back')).toHaveCount(0)
})

test(
  'a link to another file opens it, or names it',
  PHONE,
  async ({ page }) => {
    await importAndOpen(page, volume('Two.pdf'))
    await page.getByTestId('reader-back').tap()
    await importAndOpen(
      page,
      volume('One.pdf', [
        '/S/GoToR/F(../set/Three.pdf)/D[0/Fit]',
        '/S/GoToR/F(two.pdf)/D[6/Fit]',
        '/S/GoToR/F(Two.pdf)/D(gone)',
      ]),
    )
    const returnToOne = async () => {
      await page.getByRole('tab', { name: 'One' }).tap()
      await expectPage(page, 1)
      await waitForSharp(page, 1)
    }

    await tapLink(page, 1, 0)
    await expect(page.getByText('leads to “Three.pdf”')).toBeVisible()
    await tapLink(page, 1, 1)
    await expectPage(page, 7)
    await returnToOne()

    await page.getByTestId('reader-contents').tap()
    await page.getByTestId('outline-item').tap()
    await expectPage(page, 12)
    expect((await readView(page)).offsetY).toBeCloseTo(186, 0)
    await returnToOne()

    await tapLink(page, 1, 2)
    await expect(page.getByText('“Two” has no such place')).toBeVisible()
    await expectPage(page, 12)
  },
)

test('Back names its page, also after a restart', PHONE, async ({ page }) => {
  await importAndOpen(page, volume('One.pdf'))
  for (const number of [5, 14, 9]) await goToPage(page, number)
  const back = page.getByTestId('history-back')
  await expect(back).toHaveAccessibleName('Back to page 14')
  await back.tap()
  await expectPage(page, 14)

  await page.reload()
  await expect(back).toContainText('5')
  await expect(page.getByTestId('history-forward')).toHaveAccessibleName(
    'Forward to page 9',
  )
  await back.tap()
  await expectPage(page, 5)
})
