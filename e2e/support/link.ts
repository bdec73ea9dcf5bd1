import { once } from 'node:events'
import { createServer, type RequestListener } from 'node:http'
import { type AddressInfo } from 'node:net'

import { type Page } from '@playwright/test'

/** A site on loopback that lets any page read its replies. */
export const serveLinks = async (answer: RequestListener) => {
  const server = createServer((request, response) => {
    response.setHeader('Access-Control-Allow-Origin', '*')
    response.setHeader('Access-Control-Expose-Headers', '*')
    answer(request, response)
  })
  await once(server.listen(0, '127.0.0.1'), 'listening')
  return {
    origin: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    close: () => server.close().closeAllConnections(),
  }
}

export const openLinkForm = async (page: Page) => {
  await page.getByTestId('library-add').tap()
  await page.getByTestId('add-link').tap()
}

export const enterLink = async (page: Page, address: string) => {
  await page.getByTestId('link-url').fill(address)
  await page.getByTestId('link-url').press('Enter')
}
