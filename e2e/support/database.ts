import { type Page } from '@playwright/test'
import Database from 'better-sqlite3'

/** expo-sqlite keeps each database in a pooled file, behind a header that names it. */
const HEADER_BYTES = 4096
const PIECE_BYTES = 2 ** 22

const databaseFile = (page: Page) =>
  page.evaluateHandle(async () => {
    const root = await navigator.storage.getDirectory()
    const pool = await root.getDirectoryHandle('expo-sqlite')
    for await (const file of pool.values()) {
      const name = await (await file.getFile()).slice(0, 512).text()
      if (name.includes('notes.db\0')) return file as FileSystemFileHandle
    }
    throw new Error('The app has no database yet')
  })

/** A copy of the app's database as it stands on the browser's disk. */
export const readDatabase = async (page: Page) => {
  const address = await (
    await databaseFile(page)
  ).evaluate(async (file, start) => {
    const reader = new FileReader()
    reader.readAsDataURL((await file.getFile()).slice(start))
    await new Promise((done) => (reader.onloadend = done))
    return reader.result as string
  }, HEADER_BYTES)
  return new Database(Buffer.from(address.split(',')[1], 'base64'))
}

/** Replaces it. The app must not have opened its database since it started. */
export const writeDatabase = async (page: Page, bytes: Buffer) => {
  const stream = await (
    await databaseFile(page)
  ).evaluateHandle((file) => file.createWritable({ keepExistingData: true }))
  for (let at = 0; at < bytes.length; at += PIECE_BYTES) {
    await stream.evaluate(
      async (open, [position, base64]) => {
        const data = await (await fetch(`data:;base64,${base64}`)).blob()
        await open.write({ type: 'write', position, data })
      },
      [
        HEADER_BYTES + at,
        bytes.toString('base64', at, at + PIECE_BYTES),
      ] as const,
    )
  }
  await stream.evaluate((open) => open.close())
}
