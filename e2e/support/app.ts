import { basename } from 'node:path'

import { expect, type Page } from '@playwright/test'

import { devtools } from './devtools'
import { showBars, waitForSharp } from './reader'

/** A path, or a name with its bytes. */
export type PickedFile = string | { name: string; buffer: Buffer }

/** Gigabytes take minutes to copy on a slow disk. */
const IMPORT_LIMIT_MS = 600_000

export const titleOf = (file: PickedFile) =>
  basename(typeof file === 'string' ? file : file.name, '.pdf')

export const libraryItem = (page: Page, title: string) =>
  page
    .getByTestId('library-item')
    .filter({ has: page.getByText(title, { exact: true }) })

/** Hands files to the picker, and does not wait for the outcome. */
export const pickFiles = async (page: Page, ...files: PickedFile[]) => {
  await page.getByTestId('library-add').tap()
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    page.getByTestId('add-import').tap(),
  ])
  await chooser.setFiles(
    files.map((file) =>
      typeof file === 'string'
        ? file
        : { ...file, mimeType: 'application/pdf' },
    ) as string[],
  )
}

export const importFile = async (page: Page, file: PickedFile) => {
  await pickFiles(page, file)
  await libraryItem(page, titleOf(file)).waitFor({ timeout: IMPORT_LIMIT_MS })
}

export const openDocument = async (page: Page, title: string) => {
  await libraryItem(page, title).tap()
  await waitForSharp(page)
}

export const importAndOpen = async (page: Page, file: PickedFile) => {
  await importFile(page, file)
  await openDocument(page, titleOf(file))
}

export const closeDocument = async (page: Page) => {
  await showBars(page)
  await page.getByTestId('reader-back').tap()
  await expect(page.getByTestId('library-add')).toBeVisible()
}

/** Leaves the app, and starts it again at its root address. */
export const restartApp = async (page: Page) => {
  await page.goto('about:blank')
  await page.goto('/')
}

/** Ends the app's process with no chance to save, and returns the restarted app. */
export const killApp = async (page: Page): Promise<Page> => {
  const session = await devtools(page)
  const crashed = page.waitForEvent('crash')
  // A crashed page never answers.
  session.send('Page.crash').catch(() => {})
  await crashed
  const restarted = await page.context().newPage()
  await page.close()
  await restarted.goto('/')
  return restarted
}

export const rotateScreen = async (page: Page) => {
  const { width, height } = page.viewportSize()!
  await page.setViewportSize({ width: height, height: width })
}
