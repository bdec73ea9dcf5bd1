import {
  centreOf,
  doubleTap,
  drag,
  expect,
  goToPage,
  importAndOpen,
  indicatedPage,
  readView,
  showBars,
  test,
  touchDown,
  waitForRest,
  waitForSharp,
} from '@/e2e/support'
import { smallDocument } from '@/scripts/documents/small-document'
import { R_MANUAL } from '@/scripts/system-packages'

const expectPage = (page, number) =>
  expect.poll(() => indicatedPage(page)).toBe(number)

const typePage = async (page, text) => {
  await page.getByTestId('page-indicator').tap()
  await page.getByTestId('page-input').fill(text)
}

const rows = (page) => page.getByTestId('outline-item')
const markedRow = (page) =>
  page.locator('[data-testid=outline-item][aria-current=true]')

test.describe('in the R manual', { tag: '@phone' }, () => {
  test.beforeEach(({ page }) => importAndOpen(page, R_MANUAL))

  test('a number from the index reaches its printed page', async ({ page }) => {
    const label = page.getByTestId('page-label')
    await expect(label).toHaveText('I')
    await typePage(page, '592')
    await expect(page.getByTestId('page-choice-printed')).toHaveText(
      'Printed page 592',
    )
    await page.keyboard.press('Enter')
    await waitForSharp(page, 623)
    await expect(page.getByTestId('page-indicator')).toHaveText(
      'page 623 / 2415',
    )
    await expect(label).toHaveText('592')

    await typePage(page, '592')
    await page.getByTestId('page-choice-file').tap()
    await expectPage(page, 592)
    await expect(label).toHaveText('561')

    await typePage(page, 'mmm')
    await page.keyboard.press('Enter')
    await expect(page.getByRole('alert')).toContainText('printed page number')
    await page.getByTestId('page-input').fill('XII')
    await expect(page.getByRole('alert')).toHaveCount(0)
    await page.keyboard.press('Enter')
    await expectPage(page, 13)
  })

  test('a function is found with two taps and a few letters', async ({
    page,
  }) => {
    await page.getByTestId('reader-contents').tap()
    await page.getByTestId('outline-filter').tap()
    await page.keyboard.type('agre')
    await expect(rows(page).first()).toHaveText('agrepThe base package40 (9)')
    await page.keyboard.press('Enter')

    // Its heading is in the lower half of its page.
    await expectPage(page, 40)
    await page.getByTestId('reader-contents').tap()
    await expect(markedRow(page)).toHaveText('agrep40 (9)')
    await page.getByTestId('outline-filter').fill('no such function')
    await expect(page.getByText('No section matches')).toBeVisible()
  })

  test('the open chapter stays in sight, and closes to show the others', async ({
    page,
  }) => {
    await goToPage(page, 623)
    await page.getByTestId('reader-contents').tap()
    await expect(markedRow(page)).toBeInViewport()
    const collapse = page.getByLabel('Collapse The base package')
    await expect(collapse).toBeInViewport()
    await collapse.tap()
    await expect(page.getByLabel('Expand The base package')).toBeInViewport()
    await rows(page).filter({ hasText: 'Index' }).tap()
    await expectPage(page, 2336)

    await goToPage(page, 748)
    await page.getByTestId('reader-contents').tap()
    await expect(markedRow(page)).toHaveText('The compiler package748 (717)')
  })

  test('the slider and a new bookmark name the section', async ({ page }) => {
    await goToPage(page, 600)
    await drag(page, { x: 200, y: 500 }, { x: 200, y: 380 })
    await showBars(page)
    await waitForRest(page)
    const before = await readView(page)

    const track = await page.getByTestId('page-slider').boundingBox()
    const thumb = {
      x: track.x + 11 + ((track.width - 22) * 599) / 2414,
      y: track.y + track.height / 2,
    }
    const finger = await touchDown(page, thumb)
    await finger.moveTo({ ...thumb, x: thumb.x + 2 }, 2)
    const bubble = page.getByTestId('slider-bubble')
    await expect(bubble).toContainText('Specialpage 600 / 2415Printed page 569')
    await finger.lift()
    await expect(bubble).toBeHidden()
    await waitForRest(page)
    expect(await readView(page)).toEqual(before)

    await page.getByTestId('reader-bookmarks').tap()
    const name = page.getByTestId('bookmark-name')
    await expect(name).toHaveValue('Special')
    const add = page.getByLabel('Add bookmark')
    await add.tap({ trial: true })
    await doubleTap(page, await centreOf(add))
    await expect(name).toHaveValue('')
    await name.fill('Gamma')
    await page.keyboard.press('Enter')
    await expect(page.getByTestId('bookmark-item')).toHaveText([
      /^SpecialPage 600 \(569\)/,
      /^Gamma/,
    ])
  })
})

test(
  'the row that was chosen is marked, where several share a view',
  { tag: '@phone' },
  async ({ page }) => {
    const outline = [600, 650, 700].map((top) => ({
      title: `At ${top}`,
      page: 2,
      top,
    }))
    const buffer = smallDocument({ pageCount: 4, outline })
    await importAndOpen(page, { name: 'Manual.pdf', buffer })
    await page.getByTestId('reader-contents').tap()
    await rows(page).nth(1).tap()
    await expectPage(page, 2)
    await page.getByTestId('reader-contents').tap()
    await expect(markedRow(page)).toContainText('At 650')
  },
)
