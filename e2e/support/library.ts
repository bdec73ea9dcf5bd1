import { type Page } from '@playwright/test'

import { smallDocument } from '@/scripts/documents/small-document'

export const pdf = (name: string, pageCount = 3) => ({
  name,
  buffer: smallDocument({ pageCount }),
})

export const storedFiles = (page: Page) =>
  page.evaluate(async () => {
    const root = await navigator.storage.getDirectory()
    const folder = await root.getDirectoryHandle('library', { create: true })
    return Array.fromAsync(folder.keys())
  })
