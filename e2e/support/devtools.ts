import { type CDPSession, type Page } from '@playwright/test'

const sessions = new WeakMap<Page, Promise<CDPSession>>()

/** One session for each page, since a session remembers which fingers are down. */
export const devtools = (page: Page): Promise<CDPSession> => {
  const session = sessions.get(page) ?? page.context().newCDPSession(page)
  sessions.set(page, session)
  return session
}
