import { type Page } from '@playwright/test'

import { ACCOUNT } from './webdav-server'

export const fillServerForm = async (page: Page, url: string) => {
  await page.getByTestId('tab-sync').tap()
  await page.getByTestId('server-add').tap()
  await page.getByTestId('server-url').fill(url)
  await page.getByTestId('server-username').fill(ACCOUNT.username)
  await page.getByTestId('server-password').fill(ACCOUNT.password)
  await page.getByTestId('server-remote-folder').fill('Manuals')
}

/** Adds a server for its folder "Manuals", and stays on the Sync tab. */
export const addServer = async (page: Page, url: string) => {
  await fillServerForm(page, url)
  await page.getByTestId('server-save').tap()
  await page.getByTestId('sync-now').waitFor()
}

export const syncNow = async (page: Page, result: string, timeout?: number) => {
  await page.getByTestId('sync-now').tap()
  await page
    .getByTestId('sync-result')
    .filter({ hasText: result })
    .waitFor({ timeout })
}
