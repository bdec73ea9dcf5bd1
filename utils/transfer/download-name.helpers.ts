import { parse } from 'content-disposition'

import { hasPdfEnding } from '@/utils/files/pdf-file.helpers'
import { decodePercents } from '@/utils/network/address.helpers'

const lastPart = (path: string): string =>
  path.split(/[/\\]/).filter(Boolean).pop()?.trim() ?? ''

/** Servers also put UTF-8 in a plain `filename`, as raw bytes or as escapes. */
const asUtf8 = (name: string): string => {
  try {
    return decodeURIComponent(name.replace(/[\x80-\xff]+/g, escape))
  } catch {
    return name
  }
}

const nameInHeader = (header: string): string => {
  // Some servers leave out the type, which the parser expects first.
  const { parameters } = parse(`inline; ${header}`)
  const { filename = '', 'filename*': extended } = parameters
  return lastPart(extended ? filename : asUtf8(filename))
}

/**
 * The name that a server gives its file, or else the one in an address. A short
 * link has it only after its redirect, and a link to a file store only before.
 */
export const downloadName = (
  disposition: string | null,
  asked: URL,
  answered: URL,
): string => {
  const names = [asked, answered].map(({ pathname }) =>
    lastPart(decodePercents(pathname)),
  )
  return (
    nameInHeader(disposition ?? '') ||
    names.find(hasPdfEnding) ||
    names[0] ||
    asked.hostname
  )
}

const STOCK_NAME = /^(download|file|document|attachment|view|get)?(\.pdf)?$/i
const SCRIPT_NAME = /\.(php|aspx?|ashx|jsp|cgi|do)$/i

/** Whether a download's name says what the file is, as `download.php` and an id do not. */
export const isTellingName = (
  name: string,
  disposition: string | null,
): boolean =>
  !STOCK_NAME.test(name) &&
  !SCRIPT_NAME.test(name) &&
  (hasPdfEnding(name) || nameInHeader(disposition ?? '') !== '')
