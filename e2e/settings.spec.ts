import app from '@/app.json'
import {
  closeDocument,
  expect,
  importAndOpen,
  libraryItem,
  openDocument,
  readView,
  restartApp,
  showBars,
  tap,
  test,
  waitForRest,
} from '@/e2e/support'
import { pdf } from '@/e2e/support/library'
import de from '@/i18n/locales/de.json'

const button = (page, name) => page.getByRole('button', { name, exact: true })
const setting = (page, id) => page.getByTestId(`setting-${id}`)

const chooseLanguage = async (page, language) => {
  await page.getByTestId('tab-settings').tap()
  await setting(page, 'language').tap()
  await page.getByTestId(`language-${language}`).tap()
}

test('Language', async ({ page }) => {
  await importAndOpen(page, pdf('Pumps.pdf', 21))
  await closeDocument(page)
  await page.getByTestId('tab-sync').tap()
  await expect(page.getByText('No servers yet')).toBeVisible()
  const started = await page.evaluate(() => performance.timeOrigin)

  await chooseLanguage(page, 'de')
  await expect(setting(page, 'language')).toContainText(/Sprache\s*Deutsch/)
  await expect(setting(page, 'pen-1')).toContainText('0,5 mm')
  await expect(page.locator('html')).toHaveAttribute('lang', 'de')
  await page.getByTestId('tab-sync').tap()
  await expect(page.getByText(de.sync.emptyTitle)).toBeVisible()
  await page.getByRole('tab', { name: 'Bibliothek' }).tap()
  await expect(libraryItem(page, 'Pumps')).toContainText('21 Seiten')
  await openDocument(page, 'Pumps')
  await expect(page.getByTestId('page-indicator')).toHaveText('Seite 1 / 21')
  await closeDocument(page)

  await page.getByTestId('library-add').tap()
  await page.getByTestId('add-link').tap()
  await page.getByTestId('link-url').press('Enter')
  await expect(page.getByText(de.transfer.link.problem.noAddress)).toBeVisible()
  await button(page, 'Zurück').tap()
  await page.getByTestId('library-add').tap()
  await page.getByTestId('add-notebook').tap()
  await page.getByRole('radio', { name: 'Cornell' }).tap()
  await button(page, 'Erstellen').tap()
  await expect(page.getByTestId('page-1')).toContainText('Stichwörter')
  await closeDocument(page)

  await chooseLanguage(page, 'ru')
  await page.getByTestId('tab-library').tap()
  await expect(libraryItem(page, 'Pumps')).toContainText(
    /21 страница.*\d{4} г\./,
  )
  expect(await page.evaluate(() => performance.timeOrigin)).toBe(started)

  // The choice outlasts a restart, and "Same as device" follows the device again.
  await restartApp(page)
  await expect(page.getByTestId('tab-settings')).toContainText('Настройки')
  await chooseLanguage(page, 'device')
  await expect(setting(page, 'language')).toContainText('Same as device')
  await page.evaluate(() => {
    Object.defineProperty(navigator, 'languages', { value: ['sv', 'ja-JP'] })
    window.dispatchEvent(new Event('languagechange'))
  })
  await expect(page.getByTestId('tab-settings')).toContainText('設定')
})

test('each setting takes effect at once, and is kept', async ({ page }) => {
  const file = pdf('Pumps.pdf', 30)
  const tapEdge = async () => {
    const box = await page.getByTestId('reader-viewport').boundingBox()
    await tap(page, { x: box.width - 10, y: box.y + box.height / 2 })
    await waitForRest(page)
  }
  await importAndOpen(page, file)
  const first = await readView(page)
  await tapEdge()
  expect(await readView(page)).not.toEqual(first)
  await closeDocument(page)

  await page.getByTestId('tab-settings').tap()
  await expect(setting(page, 'documents')).toContainText(
    `${Math.round(file.buffer.length / 1000)} kB`,
  )
  await expect(setting(page, 'cache')).toContainText(/Cache[1-9]/)
  await setting(page, 'clear-cache').tap()
  await expect(setting(page, 'cache')).toContainText('Cache0 kB')
  await expect(setting(page, 'usage-data')).not.toBeChecked()
  await setting(page, 'usage-data').tap()
  await setting(page, 'edge-tap').tap()
  await setting(page, 'pen-1').tap()
  await button(page, 'Thicker').tap()
  await page.getByLabel('Hex code').fill('#12ab34')
  await page.getByTestId('sheet-close').tap()

  await setting(page, 'about').tap()
  await expect(page.getByText(`Version ${app.expo.version}`)).toBeVisible()
  await page.getByRole('button', { name: 'abort-controller' }).tap()
  await expect(page.getByRole('dialog')).toContainText('hereby granted')
  await page.getByTestId('sheet-close').tap()
  await button(page, 'Back').tap()

  await page.getByTestId('tab-library').tap()
  await openDocument(page, 'Pumps')
  const place = await readView(page)
  await tapEdge()
  await expect(page.getByTestId('reader-back')).toBeHidden()
  await showBars(page)
  expect(await readView(page)).toEqual(place)
  await page.getByTestId('reader-annotate').tap()
  await button(page, 'Colour and thickness, 0.6 mm').tap()
  await expect(page.getByLabel('Hex code')).toHaveValue('#12ab34')
  await page.getByTestId('sheet-close').tap()
  await closeDocument(page)
  await page.getByTestId('tab-settings').tap()
  await expect(setting(page, 'cache')).toContainText(/Cache[1-9]/)

  await restartApp(page)
  await page.getByTestId('tab-settings').tap()
  await expect(setting(page, 'edge-tap')).not.toBeChecked()
  await expect(setting(page, 'usage-data')).toBeChecked()
  await expect(setting(page, 'pen-1')).toContainText('0.6 mm')
})
